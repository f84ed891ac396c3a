// Imported first, so that the map's replies travel while the rest of the app is evaluated.
import {appServices} from '.';
import {NEIGHBORHOODS, SNAPSHOTS, STATUS} from './resources';

const {queryClient, replies} = appServices;
void queryClient.prefetchQuery(replies.queryOf(STATUS));
void queryClient.prefetchQuery(replies.queryOf(NEIGHBORHOODS));
void queryClient.prefetchQuery(replies.queryOf(SNAPSHOTS));
