import {DAY, HOUR, MINUTE} from '../../src/core/seoulTime';

/** Records a week ago, six times an hour, the levels of the hours from `firstHour` on. */
export function recordLastWeek(server, neighborhoodId, firstHour, levels) {
  return server.addReadings(
    levels.flatMap((level, hours) =>
      [0, 10, 20, 30, 40, 50].map(minutes => ({
        neighborhoodId,
        level,
        observedAt: firstHour - 7 * DAY + hours * HOUR + minutes * MINUTE,
        popMin: 1000,
        popMax: 1500,
      })),
    ),
  );
}

/** The stand-in's readings move on in five-minute steps, so the clock does too. */
export async function switchFeed(server, neighborhoodId, level) {
  server.standIn.setLevel(neighborhoodId, level);
  server.setNow(server.now() + 5 * MINUTE);
  await server.sweep();
}

export function levelsOf(rows) {
  return Object.fromEntries(rows.map(row => [row.neighborhoodId, row.level]));
}
