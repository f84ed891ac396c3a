import {
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';

/** Parameters that come from links are text, and may be anything. */
export type TabParams = {
  Map: {place?: string; day?: string; hour?: string} | undefined;
  Weekend: {date?: string; region?: string} | undefined;
  Stars: undefined;
  Courses: undefined;
  Settings: undefined;
};

export type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  Search: undefined;
  Neighborhood: {id: string};
  /** "new" starts a course. */
  CourseEditor: {id: string};
};

export const BACK_TO_MAP = StackActions.popTo('Home', {screen: 'Map'});

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
