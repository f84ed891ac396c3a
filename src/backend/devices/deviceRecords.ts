import {asc, eq} from 'drizzle-orm';
import {seoulIso} from '../../core/seoulTime';
import type {DeviceRecord, DeviceSettings} from '../../core/wire/device';
import {messagesOf} from '../alerts/outbox';
import type {Db} from '../db/queries';
import {devices, sentAlerts} from '../db/schema';
import {reportsOf} from '../reports/reportRecords';
import {writeFor} from './lifetime';
import {starsOf} from './stars';

export async function saveSettings(
  db: Db,
  deviceId: string,
  settings: DeviceSettings,
  now: number,
) {
  await writeFor(db, deviceId, now, transaction =>
    transaction
      .insert(devices)
      .values({deviceId, heardAt: now, ...settings})
      .onConflictDoUpdate({target: devices.deviceId, set: settings}),
  );
}

export async function recordOf(
  db: Db,
  deviceId: string,
  now: number,
): Promise<DeviceRecord | null> {
  const [device] = await db
    .select()
    .from(devices)
    .where(eq(devices.deviceId, deviceId));
  const ownReports = await reportsOf(db, deviceId, now);
  if (!device && ownReports.length === 0) return null;

  const sent = await db
    .select()
    .from(sentAlerts)
    .where(eq(sentAlerts.deviceId, deviceId))
    .orderBy(asc(sentAlerts.sentAt));
  const latestOf = (rows: typeof sent) =>
    Object.fromEntries(rows.map(row => [row.subject, seoulIso(row.sentAt)]));

  return {
    ...(device ?? {deviceId, pushToken: null, platform: null, language: 'en'}),
    heardAt: device ? seoulIso(device.heardAt) : null,
    lastAlertAt: latestOf(sent.filter(row => row.kind !== 'briefing')),
    lastBriefingAt: latestOf(sent.filter(row => row.kind === 'briefing')),
    stars: await starsOf(db, deviceId),
    reports: ownReports,
    messages: await messagesOf(db, deviceId, now),
  };
}
