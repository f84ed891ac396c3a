import * as v from 'valibot';
import {shortNamesOf, type Named} from '../../core/names';
import {seoulIso} from '../../core/seoulTime';
import {StarSchema, type Star} from '../../core/wire/device';
import {createStoredState, listOf, orTellUnsaved} from './createStoredState';

const KeptStarSchema = v.object({
  ...StarSchema.entries,
  /** For when the city no longer lists the place. They stay on the phone. */
  names: v.optional(v.object({name: v.string(), nameKo: v.string()})),
});
export type KeptStar = v.InferOutput<typeof KeptStarSchema>;

export const useStars = createStoredState(
  {key: 'stars', migrations: []},
  {
    stars: listOf(KeptStarSchema),
    /** The server's copy is behind. */
    unsent: v.fallback(v.boolean(), false),
  },
);

export function wantsAlerts(star: Star): boolean {
  return star.quietAlert || star.briefing || star.earlyWarn;
}

const without = (stars: KeptStar[], neighborhoodId: string) =>
  stars.filter(star => star.neighborhoodId !== neighborhoodId);

function edit(change: (stars: KeptStar[]) => KeptStar[]) {
  return orTellUnsaved(() =>
    useStars.setState(({stars}) => ({stars: change(stars), unsent: true})),
  );
}

export const starActions = {
  add: (neighborhoodId: string, now: number) =>
    edit(stars => [
      ...without(stars, neighborhoodId),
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
    edit(stars => without(stars, neighborhoodId)),
  /** Puts a removed star back where it stood, with its alerts. */
  restore: (star: KeptStar, position: number) =>
    edit(stars => {
      const others = without(stars, star.neighborhoodId);
      return [...others.slice(0, position), star, ...others.slice(position)];
    }),
  change: (neighborhoodId: string, changes: Partial<Star>) =>
    edit(stars =>
      stars.map(star =>
        star.neighborhoodId === neighborhoodId ? {...star, ...changes} : star,
      ),
    ),
  keepNames(listed: ReadonlyMap<string, Named>) {
    const {stars} = useStars.getState();
    const named = stars.map(star => {
      const area = listed.get(star.neighborhoodId);
      return area && !star.names ? {...star, names: shortNamesOf(area)} : star;
    });
    if (named.some((star, at) => star !== stars[at]))
      useStars.note({stars: named});
  },
  /** A list edited while it was being sent stays unsent. */
  markSent(sent: Star[]) {
    if (useStars.getState().stars === sent) useStars.note({unsent: false});
  },
  clear: () => useStars.setState({stars: [], unsent: false}),
};
