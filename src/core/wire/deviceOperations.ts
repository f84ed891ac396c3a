import * as v from 'valibot';
import {
  DeviceRecordSchema,
  DeviceSettingsSchema,
  NewReportSchema,
  PushMessageSchema,
  ReportCountsSchema,
  StarSchema,
} from './device';
import {AreaQuerySchema, NO_SUCH_AREA, type Operation} from './operation';

const MAX_STARS = 300;
const JUST_DELETED = {
  410: 'DEVICE_DELETED: this id was deleted within the last hour.',
};

export const DEVICE_OPERATIONS = {
  reportCounts: {
    method: 'GET',
    path: '/reports',
    summary: "The last hour's reports of an area, one for each device",
    access: 'public',
    query: AreaQuerySchema,
    reply: ReportCountsSchema,
    refusals: NO_SUCH_AREA,
  },
  addReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a level; the same id may be sent again',
    access: 'device',
    body: NewReportSchema,
    status: 201,
    refusals: {
      ...JUST_DELETED,
      429: 'REPORT_TOO_SOON: within 30 minutes of another report of the area. RATE_LIMITED: too many requests, or reports of the area from this address; see Retry-After.',
    },
  },
  putStars: {
    method: 'PUT',
    path: '/stars',
    summary: "Replace the device's stars",
    access: 'device',
    body: v.pipe(
      v.array(StarSchema),
      v.maxLength(MAX_STARS, `Expected at most ${MAX_STARS} stars`),
    ),
    status: 204,
    refusals: JUST_DELETED,
  },
  putDevice: {
    method: 'PUT',
    path: '/device',
    summary: "Set the device's push token, platform and language",
    access: 'device',
    body: v.pipe(
      DeviceSettingsSchema,
      v.check(
        ({pushToken}) => !/[\p{Cc}\p{Cs}]/u.test(pushToken ?? ''),
        'pushToken holds a character that is not text',
      ),
    ),
    status: 204,
    refusals: JUST_DELETED,
  },
  device: {
    method: 'GET',
    path: '/device',
    summary: 'All that is held for the device',
    access: 'device',
    reply: DeviceRecordSchema,
    refusals: {404: 'Nothing is held.'},
  },
  deleteDevice: {
    method: 'DELETE',
    path: '/device',
    summary: 'Delete all that is held for the device',
    access: 'device',
    status: 204,
  },
  messages: {
    method: 'GET',
    path: '/messages',
    summary: "Collect the device's alerts that still hold, oldest first",
    access: 'device',
    reply: v.array(PushMessageSchema),
  },
} as const satisfies Record<string, Operation>;
