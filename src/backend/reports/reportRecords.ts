import {and, asc, count, desc, eq, gt, gte, lt} from 'drizzle-orm';
import {
  REPORT_INTERVAL,
  REPORT_IS_RECENT_FOR,
  REPORT_LIFETIME,
} from '../../core/reportRules';
import {seoulIso} from '../../core/seoulTime';
import type {NewReport, ReportCounts} from '../../core/wire/device';
import type {Db} from '../db/queries';
import {reports} from '../db/schema';
import {writeFor} from '../devices/lifetime';

/** `admit` is asked only of a report that is about to be stored, and throws to refuse it. */
export function addReport(
  db: Db,
  deviceId: string,
  report: NewReport,
  now: number,
  admit: () => void,
): Promise<'stored' | 'tooSoon' | 'tooOld'> {
  const createdAt = Math.min(Date.parse(report.createdAt), now);
  return writeFor(db, deviceId, now, async transaction => {
    const own = await transaction
      .select()
      .from(reports)
      .where(eq(reports.deviceId, deviceId));
    // The phone sends a report again when the reply to it was lost.
    if (own.some(row => row.id === report.id.toLowerCase())) return 'stored';
    if (now - createdAt > REPORT_LIFETIME) return 'tooOld';
    const isTooClose = (row: (typeof own)[number]) =>
      row.neighborhoodId === report.neighborhoodId &&
      Math.abs(row.createdAt - createdAt) < REPORT_INTERVAL;
    if (own.some(isTooClose)) return 'tooSoon';

    admit();
    await transaction.insert(reports).values({...report, deviceId, createdAt});
    return 'stored';
  });
}

/** Only each device's latest report counts. */
export async function countReports(
  db: Db,
  neighborhoodId: string,
  now: number,
): Promise<ReportCounts> {
  const latest = db
    .selectDistinctOn([reports.deviceId], {level: reports.level})
    .from(reports)
    .where(
      and(
        eq(reports.neighborhoodId, neighborhoodId),
        gt(reports.createdAt, now - REPORT_IS_RECENT_FOR),
      ),
    )
    .orderBy(reports.deviceId, desc(reports.createdAt))
    .as('latest');
  const rows = await db
    .select({level: latest.level, devices: count()})
    .from(latest)
    .groupBy(latest.level);

  const counts = {quiet: 0, normal: 0, busy: 0, crowded: 0};
  for (const {level, devices} of rows) counts[level] = devices;
  return counts;
}

export async function reportsOf(
  db: Db,
  deviceId: string,
  now: number,
): Promise<NewReport[]> {
  const rows = await db
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.deviceId, deviceId),
        gte(reports.createdAt, now - REPORT_LIFETIME),
      ),
    )
    .orderBy(asc(reports.createdAt));
  return rows.map(({deviceId, createdAt, ...report}) => ({
    ...report,
    createdAt: seoulIso(createdAt),
  }));
}

export async function forgetOldReports(db: Db, now: number) {
  await db.delete(reports).where(lt(reports.createdAt, now - REPORT_LIFETIME));
}
