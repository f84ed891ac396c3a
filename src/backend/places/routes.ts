import {API} from '../../core/wire/api';
import {PreparedReply} from '../http/preparedReply';
import type {Router} from '../http/router';
import type {Services} from '../services';

export function placeRoutes(router: Router, {places}: Services) {
  router.read(
    API.places,
    ({query}) =>
      new PreparedReply(places.search(query.q, query.rough === 'true'), {
        sharedSeconds: 300,
      }),
  );
}
