import './platform/intlPolyfills';
import './services/firstRequests';
// In a browser, it must see the history before React Navigation does.
import './hooks/useBackPress';
import {registerRootComponent} from 'expo';
import {App} from './App';
import {defineBackgroundTasks} from './background/tasks';
import {appServices} from './services';

defineBackgroundTasks(appServices);
registerRootComponent(App);
