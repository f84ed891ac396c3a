import {API} from '../../core/wire/api';
import {preparedPer} from '../http/preparedReply';
import {Refusal, unknownArea} from '../http/refusal';
import type {Router} from '../http/router';
import type {Services} from '../services';

export function gridRoutes(router: Router, {areas, grid}: Services) {
  const replyFor = preparedPer({sharedSeconds: 300});
  router.read(API.grid, ({query: {neighborhoodId}}) => {
    const area = areas.get(neighborhoodId);
    if (!area) throw unknownArea(404, neighborhoodId);
    const date = grid.date();
    if (!date) {
      throw new Refusal(503, 'NO_GRID', "The city's grid is not loaded yet.");
    }
    return replyFor(area.id, date, () => grid.cellsOf(area));
  });
}
