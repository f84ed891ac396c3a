import {sql} from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type {Level} from '../../core/levels';
import type {DeviceSettings, PushMessage} from '../../core/wire/device';
import type {ForecastSite} from '../forecasts/joinSites';
import type {CellTotals} from '../grid/downloadDay';
import type {TourPlace} from '../providers/tourism';

/** A timestamptz that the code sees as epoch milliseconds. */
const instant = customType<{data: number; driverData: string}>({
  dataType: () => 'timestamptz',
  toDriver: time => new Date(time).toISOString(),
  fromDriver: Date.parse,
});

export const meta = pgTable('meta', {
  key: text().primaryKey(),
  value: text().notNull(),
});

export const feeds = pgTable('feeds', {
  name: text().primaryKey(),
  updatedAt: instant(),
  lastError: text(),
});

const measurement = () => ({
  observedAt: instant().notNull(),
  level: text().$type<Level>().notNull(),
  popMin: integer().notNull(),
  popMax: integer().notNull(),
});

/** The latest reading of each area. */
export const snapshots = pgTable('snapshots', {
  neighborhoodId: text().primaryKey(),
  ...measurement(),
  fetchedAt: instant().notNull(),
  calmedAt: instant(),
});

/** Every distinct reading, kept for good. */
export const readings = pgTable(
  'readings',
  {neighborhoodId: text().notNull(), ...measurement()},
  row => [primaryKey({columns: [row.observedAt, row.neighborhoodId]})],
);

/** An area's day as 24 hourly totals, kept while it counts towards a typical value. */
export const dayTotals = pgTable(
  'day_totals',
  {
    date: date().notNull(),
    neighborhoodId: text().notNull(),
    scoreSums: integer().array().notNull(),
    sampleCounts: integer().array().notNull(),
  },
  row => [primaryKey({columns: [row.date, row.neighborhoodId]})],
);

export const recordedDays = pgTable('recorded_days', {
  date: date().primaryKey(),
  weekday: smallint().notNull(),
  readingCount: integer().notNull(),
  archivedCount: integer().notNull().default(0),
});

export const regionForecasts = pgTable('region_forecasts', {
  regionCode: text().primaryKey(),
  fetchedAt: instant().notNull(),
  sites: json().$type<ForecastSite[]>().notNull(),
});

export const regionPlaces = pgTable('region_places', {
  regionCode: text().primaryKey(),
  fetchedAt: instant().notNull(),
  places: json().$type<TourPlace[]>().notNull(),
});

export const gridDays = pgTable('grid_days', {
  date: date().primaryKey(),
  cells: json().$type<CellTotals>().notNull(),
});

export const devices = pgTable('devices', {
  deviceId: uuid().primaryKey(),
  pushToken: text(),
  platform: text().$type<DeviceSettings['platform']>(),
  language: text().$type<DeviceSettings['language']>().notNull().default('en'),
  /** To within a day. */
  heardAt: instant()
    .notNull()
    .default(sql`now()`),
});

/** Kept for an hour, to turn down the requests that were on their way. */
export const deletedDevices = pgTable('deleted_devices', {
  idHash: text().primaryKey(),
  deletedAt: instant().notNull(),
});

const owner = () =>
  uuid()
    .notNull()
    .references(() => devices.deviceId, {onDelete: 'cascade'});

export const stars = pgTable(
  'stars',
  {
    deviceId: owner(),
    neighborhoodId: text().notNull(),
    position: smallint().notNull(),
    /** The phone's own text, which the server only hands back. */
    createdAt: text().notNull(),
    /** When the alert was switched on, by the server's clock; null while it is off. */
    quietAlertSince: instant(),
    briefingSince: instant(),
    briefingTime: text().notNull(),
    earlyWarn: boolean().notNull(),
  },
  row => [primaryKey({columns: [row.deviceId, row.neighborhoodId]})],
);

/** What the limits go by. It outlives a star, so starring again resets nothing. */
export const sentAlerts = pgTable(
  'sent_alerts',
  {
    deviceId: owner(),
    kind: text().$type<PushMessage['kind']>().notNull(),
    /** An area's id, or a briefing's time. */
    subject: text().notNull(),
    sentAt: instant().notNull(),
    /** One that never reached the device uses up no limit. */
    collected: boolean().notNull().default(true),
  },
  row => [primaryKey({columns: [row.deviceId, row.kind, row.subject]})],
);

export const outbox = pgTable(
  'outbox',
  {
    deviceId: owner(),
    occasion: text().notNull(),
    id: uuid().notNull(),
    kind: text().$type<PushMessage['kind']>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    neighborhoodId: text(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  row => [primaryKey({columns: [row.deviceId, row.occasion]})],
);

export const reports = pgTable(
  'reports',
  {
    deviceId: uuid().notNull(),
    id: uuid().notNull(),
    neighborhoodId: text().notNull(),
    level: text().$type<Level>().notNull(),
    createdAt: instant().notNull(),
  },
  row => [
    primaryKey({columns: [row.deviceId, row.id]}),
    index().on(row.neighborhoodId, row.createdAt),
  ],
);
