import type {LinkingOptions} from '@react-navigation/native';
import {APP_SCHEME} from '../platform/links';
import {SERVER_URL} from '../platform/serverUrl';
import type {StackParams} from './routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [APP_SCHEME, SERVER_URL],
  config: {
    // A linked page then has the tabs to go back to.
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Map: '',
          Weekend: 'weekend',
          Stars: 'stars',
          Courses: 'courses',
          Settings: 'settings',
        },
      },
      Search: 'search',
      Neighborhood: {path: 'place/:id', parse: {id: id => id.toUpperCase()}},
      CourseEditor: 'courses/:id',
    },
  },
};
