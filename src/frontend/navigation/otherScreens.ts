// Every screen but the map. One file, so that a browser fetches them in one piece.
export {CourseEditorScreen} from '../screens/CourseEditorScreen';
export {CoursesScreen} from '../screens/CoursesScreen';
export {NeighborhoodScreen} from '../screens/NeighborhoodScreen';
export {SearchScreen} from '../screens/SearchScreen';
export {SettingsScreen} from '../screens/SettingsScreen';
export {StarsScreen} from '../screens/StarsScreen';
export {WeekendScreen} from '../screens/WeekendScreen';
