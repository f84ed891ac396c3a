import './platform/intlPolyfills';
import './services/firstRequests';
import {registerRootComponent} from 'expo';
import {App} from './App';
import {defineBackgroundTasks} from './background/tasks';
import {appServices} from './services';

defineBackgroundTasks(appServices);
registerRootComponent(App);
