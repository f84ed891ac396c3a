import {DAY, MINUTE} from './seoulTime';

export const REPORT_INTERVAL = 30 * MINUTE;
export const REPORT_IS_RECENT_FOR = 60 * MINUTE;
export const REPORT_LIFETIME = DAY;
export const REPORT_RANGE_KM = 1;
/** Of one area, while they count. A carrier's shared address brings a handful. */
export const REPORTS_FROM_ONE_ADDRESS = 100;
