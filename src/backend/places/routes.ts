import {API} from '../http/api';
import {PreparedReply} from '../http/preparedReply';
import type {Router} from '../http/router';
import type {Services} from '../services';
import {createPlaceSearch} from './placeSearch';

export function placeRoutes(router: Router, {areas, forecasts}: Services) {
  const search = createPlaceSearch(areas, forecasts);
  router.read(
    API.places,
    ({query}) => new PreparedReply(search(query.q), {sharedSeconds: 300}),
  );
}
