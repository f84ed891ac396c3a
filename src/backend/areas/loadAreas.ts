import {DISTRICTS} from '../../core/districts';
import {distanceKm, type LatLng} from '../../core/geometry';
import {UNRANKED, type Neighborhood} from '../../core/wire/areas';
import {OperatorError} from '../errors';
import type {Settings} from '../settings';
import {readBoundaryFile, WHERE_TO_GET_BOUNDARIES} from './boundaryFile';
import {withCentroids, type PlacedBoundary} from './centroids';
import {AREA_FACTS} from './facts';
import {ovalOf} from './ovals';
import {AREA_PROFILES} from './profiles';

/** The city's current list, by id. */
export type Areas = ReadonlyMap<string, Neighborhood>;

// Seoul Grand Park lies outside Seoul.
const LOCALITIES = [...DISTRICTS, {name: 'Gwacheon-si', nameKo: '과천시'}];

function nearestDistrict(point: LatLng) {
  return DISTRICTS.reduce((best, next) =>
    distanceKm(point, next) < distanceKm(point, best) ? next : best,
  );
}

function neighborhoodOf({
  id,
  nameKo,
  shape,
  areaM2,
  centroid,
}: PlacedBoundary): Neighborhood {
  const fact = AREA_FACTS.get(id);
  const district =
    LOCALITIES.find(({name}) => name === fact?.district) ??
    nearestDistrict(centroid);
  return {
    id,
    name: fact?.name ?? nameKo,
    nameKo,
    ...(AREA_PROFILES.get(id) ?? {
      shortName: nameKo,
      shortNameKo: nameKo,
      category: null,
      gate: null,
      fame: UNRANKED,
    }),
    district: district.name,
    districtKo: district.nameKo,
    areaM2,
    centroid,
    polygon: shape,
  };
}

export async function loadAreas(settings: Settings): Promise<Areas> {
  if (settings.source === 'live' && !settings.AREAS_FILE) {
    throw new OperatorError(
      `Live data needs the city's boundary file. ${WHERE_TO_GET_BOUNDARIES}`,
    );
  }
  const boundaries = settings.AREAS_FILE
    ? await readBoundaryFile(settings.AREAS_FILE)
    : [...AREA_FACTS.values()].map(ovalOf);
  return new Map(
    withCentroids(boundaries)
      .sort((a, b) => a.id.localeCompare(b.id))
      .map(boundary => [boundary.id, neighborhoodOf(boundary)]),
  );
}
