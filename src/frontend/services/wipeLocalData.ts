import {courseActions} from '../stores/courses';
import {deviceActions} from '../stores/device';
import {reportActions} from '../stores/reports';
import {settingsActions} from '../stores/settings';
import {starActions} from '../stores/stars';
import {clearReplyCache} from './replyCache';
import {CITY_WEEK, NEIGHBORHOODS, SNAPSHOTS, STATUS} from './resources';

/** The old id stays only until the server confirms that its rows are gone. The widget follows the stars. */
export function wipeLocalData() {
  deviceActions.startAfresh();
  starActions.clear();
  courseActions.clear();
  reportActions.clear();
  settingsActions.clear();
  // These are the same for everyone; the rest shows what this user looked at.
  clearReplyCache({except: [STATUS, NEIGHBORHOODS, SNAPSHOTS, CITY_WEEK]});
}
