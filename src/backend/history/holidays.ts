import {getHolidayPreset} from '@hyunbinseo/holidays-kr';
import {DAY, inSeoul, seoulDate} from '../../core/seoulTime';
import type {Status} from '../../core/wire/status';

export type Holidays = {dates: string[]; status: Status['holidays']};

/** Korea's public holidays, from yesterday to the last year that the package has. */
export async function holidaysAt(now: number): Promise<Holidays> {
  const dates: string[] = [];
  let through: string | null = null;
  for (let year = inSeoul(now - DAY).year; ; year++) {
    // It throws for a year that it lacks.
    const ofYear = await getHolidayPreset(`${year}`).catch(() => null);
    if (!ofYear) break;
    dates.push(...Object.keys(ofYear));
    through = `${year}-12-31`;
  }
  const lastError =
    through && through >= seoulDate(now)
      ? null
      : `The holidays of ${inSeoul(now).year} are unknown, so they count as ordinary weekdays. Update @hyunbinseo/holidays-kr.`;
  const yesterday = seoulDate(now - DAY);
  return {
    dates: dates.filter(date => date >= yesterday).sort(),
    status: {through, lastError},
  };
}
