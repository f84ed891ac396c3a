import {courseActions} from '../stores/courses';
import {deviceActions} from '../stores/device';
import {reportActions} from '../stores/reports';
import {settingsActions} from '../stores/settings';
import {starActions} from '../stores/stars';
import {syncTroubleActions} from '../stores/syncTrouble';
import {clearToasts} from '../stores/toast';
import {clearReplyCache} from './replyCache';
import {CITY_WEEK, NEIGHBORHOODS, SNAPSHOTS, STATUS} from './resources';

/** The old id stays only until the server confirms that its rows are gone. The widget follows the stars. */
export function wipeLocalData() {
  // First, as it frees the room that the new id needs. What stays is the same for everyone.
  clearReplyCache({except: [STATUS, NEIGHBORHOODS, SNAPSHOTS, CITY_WEEK]});
  deviceActions.startAfresh();
  starActions.clear();
  courseActions.clear();
  reportActions.clear();
  settingsActions.clear();
  syncTroubleActions.clear();
  // An Undo that is still offered would bring data back.
  clearToasts();
}
