import {defineMessages} from '../../core/wording/defineMessages';

/** Words that several screens use. */
export const sharedMessages = defineMessages({
  appName: {id: 'shared.appName', defaultMessage: 'Seoul Congestion Map'},
  alerts: {id: 'shared.alerts', defaultMessage: 'Crowd alerts'},
  back: {id: 'shared.back', defaultMessage: 'Back'},
  cancel: {id: 'shared.cancel', defaultMessage: 'Cancel'},
  close: {id: 'shared.close', defaultMessage: 'Close'},
  delete: {id: 'shared.delete', defaultMessage: 'Delete'},
  directions: {
    id: 'shared.directions',
    defaultMessage: 'Directions',
    description: 'A button that opens a route in a map app',
  },
  failed: {
    id: 'shared.failed',
    defaultMessage: 'Couldn’t load',
    description: 'In the place of a level, where there is no room for more',
  },
  share: {id: 'shared.share', defaultMessage: 'Share'},
  loading: {id: 'shared.loading', defaultMessage: 'Loading…'},
  newCourse: {id: 'shared.newCourse', defaultMessage: 'New course'},
  noForecast: {
    id: 'shared.noForecast',
    defaultMessage: 'No forecast for this date',
  },
  noReadings: {id: 'shared.noReadings', defaultMessage: 'No current readings'},
  now: {
    id: 'shared.now',
    defaultMessage: 'Now',
    description: 'The current moment on a time axis',
  },
  openMap: {id: 'shared.openMap', defaultMessage: 'Open the map'},
  retry: {id: 'shared.retry', defaultMessage: 'Retry'},
  serverFault: {
    id: 'shared.serverFault',
    defaultMessage: 'The server couldn’t answer. Try again in a moment.',
  },
  unreachable: {
    id: 'shared.unreachable',
    defaultMessage: 'Can’t reach the server. Check your connection.',
  },
  readingsFailed: {
    id: 'shared.readingsFailed',
    defaultMessage: 'Couldn’t load the current levels.',
  },
  weekFailed: {
    id: 'shared.weekFailed',
    defaultMessage: 'Couldn’t load the typical levels.',
  },
  holiday: {
    id: 'shared.holiday',
    defaultMessage: 'Public holiday — going by Sundays',
    description:
      'On a weekday holiday, typical levels are those recorded on Sundays',
  },
  mayBeClosed: {
    id: 'shared.mayBeClosed',
    defaultMessage: 'May be closed — check opening hours',
  },
  updated: {
    id: 'shared.updated',
    defaultMessage: 'Updated {time}',
    description: '{time} is a clock time, with its day if that is not today',
  },
});

export const tabMessages = defineMessages({
  Map: {id: 'tabs.map', defaultMessage: 'Map'},
  Weekend: {
    id: 'tabs.weekend',
    defaultMessage: 'Weekend',
    description: 'A tab: forecasts for tourist sites nationwide',
  },
  Stars: {
    id: 'tabs.stars',
    defaultMessage: 'Stars',
    description: 'A tab: the user’s favourite places',
  },
  Courses: {
    id: 'tabs.courses',
    defaultMessage: 'Courses',
    description: 'A tab: planned routes through 2 to 5 places',
  },
  Settings: {id: 'tabs.settings', defaultMessage: 'Settings'},
});
