import * as v from 'valibot';
import {seoulIso} from '../../core/seoulTime';
import {StarSchema, type Star} from '../../core/wire/device';
import {createStoredState, listOf} from './createStoredState';

export const useStars = createStoredState(
  {key: 'stars', migrations: []},
  {
    stars: listOf(StarSchema),
    /** The server's copy is behind. */
    unsent: v.fallback(v.boolean(), false),
  },
);

export function wantsAlerts(star: Star): boolean {
  return star.quietAlert || star.briefing || star.earlyWarn;
}

export function useIsStarred(neighborhoodId: string): boolean {
  return useStars(({stars}) =>
    stars.some(star => star.neighborhoodId === neighborhoodId),
  );
}

function edit(change: (stars: Star[]) => Star[]) {
  useStars.setState(({stars}) => ({stars: change(stars), unsent: true}));
}

export const starActions = {
  add: (neighborhoodId: string, now: number) =>
    edit(stars => [
      ...stars.filter(star => star.neighborhoodId !== neighborhoodId),
      {
        neighborhoodId,
        createdAt: seoulIso(now),
        quietAlert: false,
        briefing: false,
        briefingTime: '08:00',
        earlyWarn: false,
      },
    ]),
  remove: (neighborhoodId: string) =>
    edit(stars => stars.filter(star => star.neighborhoodId !== neighborhoodId)),
  change: (neighborhoodId: string, changes: Partial<Star>) =>
    edit(stars =>
      stars.map(star =>
        star.neighborhoodId === neighborhoodId ? {...star, ...changes} : star,
      ),
    ),
  /** A list edited while it was being sent stays unsent. */
  markSent(sent: Star[]) {
    if (useStars.getState().stars === sent) useStars.setState({unsent: false});
  },
  clear: () => useStars.setState({stars: [], unsent: false}),
};
