import * as v from 'valibot';
import {
  AreaIdSchema,
  ClockSchema,
  CountSchema,
  LevelSchema,
  TimestampSchema,
  UuidSchema,
} from './fields';

export const DEVICE_HEADER = 'X-Device-Id';

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DeviceSettingsSchema = v.object({
  pushToken: v.nullable(v.pipe(v.string(), v.maxLength(512))),
  platform: v.picklist(['android', 'ios', 'web']),
  language: v.picklist(LANGUAGES),
});
export type DeviceSettings = v.InferOutput<typeof DeviceSettingsSchema>;

export const StarSchema = v.object({
  neighborhoodId: AreaIdSchema,
  createdAt: TimestampSchema,
  quietAlert: v.boolean(),
  briefing: v.boolean(),
  briefingTime: ClockSchema,
  earlyWarn: v.boolean(),
});
export type Star = v.InferOutput<typeof StarSchema>;

export const NewReportSchema = v.object({
  id: UuidSchema,
  neighborhoodId: AreaIdSchema,
  level: LevelSchema,
  createdAt: TimestampSchema,
});
export type NewReport = v.InferOutput<typeof NewReportSchema>;

export const ReportCountsSchema = v.object({
  quiet: CountSchema,
  normal: CountSchema,
  busy: CountSchema,
  crowded: CountSchema,
});
export type ReportCounts = v.InferOutput<typeof ReportCountsSchema>;

export const PushMessageSchema = v.object({
  id: v.string(),
  kind: v.picklist(['quiet', 'warning', 'briefing']),
  title: v.string(),
  body: v.string(),
  /** What a tap opens; null for a briefing of several stars. */
  neighborhoodId: v.nullable(AreaIdSchema),
  createdAt: TimestampSchema,
  expiresAt: TimestampSchema,
});
export type PushMessage = v.InferOutput<typeof PushMessageSchema>;

/** All that the server holds for a device. */
export const DeviceRecordSchema = v.object({
  deviceId: UuidSchema,
  ...DeviceSettingsSchema.entries,
  platform: v.nullable(DeviceSettingsSchema.entries.platform),
  /** When the device last called, to within a day; null if only reports are held. */
  heardAt: v.nullable(TimestampSchema),
  /** The latest quiet alert or early warning, by neighborhood. */
  lastAlertAt: v.record(v.string(), TimestampSchema),
  /** The latest briefing, by its time of day. */
  lastBriefingAt: v.record(v.string(), TimestampSchema),
  stars: v.array(StarSchema),
  reports: v.array(NewReportSchema),
  messages: v.array(PushMessageSchema),
});
export type DeviceRecord = v.InferOutput<typeof DeviceRecordSchema>;
