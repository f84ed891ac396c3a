import {expect, test} from 'vitest';
import {BACKLOG_LIMIT, createBacklog} from './backlog';

const readings = (from, count) =>
  Array.from({length: count}, (_, at) => ({
    neighborhoodId: 'POI001',
    observedAt: from + at,
  }));

test('holds each reading once, drops the oldest past its limit, and keeps what a write refuses', async () => {
  const backlog = createBacklog();
  expect(backlog.add(readings(0, BACKLOG_LIMIT))).toBe(0);
  expect(backlog.add(readings(BACKLOG_LIMIT - 5, 8))).toBe(3);

  const written = [];
  const failingOnce = async batch => {
    if (written.length > 0) throw new Error('away');
    written.push(...batch);
  };
  await expect(backlog.drain(failingOnce)).rejects.toThrow('away');
  await backlog.drain(async batch => written.push(...batch));
  expect(written.map(row => row.observedAt).join()).toBe(
    readings(3, BACKLOG_LIMIT)
      .map(row => row.observedAt)
      .join(),
  );
  expect(backlog.size()).toBe(0);
});
