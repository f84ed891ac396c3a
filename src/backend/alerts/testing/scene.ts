import type {Level} from '../../../core/levels';
import type {Star} from '../../../core/wire/device';
import {phoneAt, seoul, starOf} from '../../testing/client';
import {server} from '../../testing/perTest';
import type {TestServerOptions} from '../../testing/startTestServer';

export const AREA = 'POI007';
export const wantsQuiet = [starOf(AREA, {quietAlert: true})];

export const friday = (clock: string) => seoul(`2027-01-08 ${clock}`);
const timeOf = (when: string) =>
  when.includes(' ') ? seoul(when) : friday(when);

/** A server without history and a phone with these stars. A time without a date is Friday's. */
export async function scene(
  start: string,
  stars?: Star[] | null,
  options: TestServerOptions = {},
) {
  const app = await server({now: timeOf(start), history: 'none', ...options});
  const phone = phoneAt(app);
  if (stars) await phone.register(stars);
  /** Moves the clock, sweeps, and resolves to how many alerts were sent. */
  async function at(when: string, level?: Level | null) {
    app.setNow(timeOf(when));
    if (level !== undefined) app.standIn.setLevel(AREA, level);
    await app.sweep();
    return app.evaluateAlerts();
  }
  return {app, phone, at};
}
