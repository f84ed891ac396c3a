import {CROWD_OPERATIONS} from './crowdOperations';
import {CityWeekSchema} from './crowds';
import {DEVICE_OPERATIONS} from './deviceOperations';
import {OUTING_OPERATIONS} from './outingOperations';

export const API = {
  ...CROWD_OPERATIONS,
  ...OUTING_OPERATIONS,
  ...DEVICE_OPERATIONS,
};

/** `/patterns` as it answers without a query. */
export const WHOLE_WEEK = {path: API.patterns.path, reply: CityWeekSchema};
