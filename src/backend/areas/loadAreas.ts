import {area} from '@turf/area';
import {circle} from '@turf/circle';
import polylabel from 'polylabel';
import {DISTRICTS} from '../../core/districts';
import {
  distanceKm,
  partsOf,
  shapeContains,
  type LatLng,
  type Shape,
} from '../../core/geometry';
import {UNRANKED, type Neighborhood} from '../../core/wire/areas';
import {OperatorError} from '../errors';
import type {Settings} from '../settings';
import {
  readBoundaryFile,
  roundShape,
  WHERE_TO_GET_BOUNDARIES,
  type Boundary,
} from './boundaryFile';
import {AREA_FACTS, type AreaFact} from './facts';
import {AREA_PROFILES} from './profiles';

/** The city's current list, by id. */
export type Areas = ReadonlyMap<string, Neighborhood>;

// Seoul Grand Park lies outside Seoul.
const LOCALITIES = [...DISTRICTS, {name: 'Gwacheon-si', nameKo: '과천시'}];

function roundOutline({id, nameKo, point, areaM2}: AreaFact): Boundary {
  const radius = Math.sqrt(areaM2 / Math.PI);
  const {geometry} = circle([point.lng, point.lat], radius, {
    steps: 32,
    units: 'meters',
  });
  return {id, nameKo, shape: roundShape(geometry as Shape)};
}

function pointInside(shape: Shape): LatLng {
  const [lng, lat] = partsOf(shape)
    .map(rings => polylabel(rings, 1e-5))
    .reduce((best, next) => (next.distance > best.distance ? next : best));
  return {lat, lng};
}

function nearestDistrict(point: LatLng) {
  return DISTRICTS.reduce((best, next) =>
    distanceKm(point, next) < distanceKm(point, best) ? next : best,
  );
}

function neighborhoodOf({id, nameKo, shape}: Boundary): Neighborhood {
  const fact = AREA_FACTS.get(id);
  const centroid =
    fact && shapeContains(shape, fact.point) ? fact.point : pointInside(shape);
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
    areaM2: Math.round(area(shape)),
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
    : [...AREA_FACTS.values()].map(roundOutline);
  return new Map(
    boundaries
      .sort((a, b) => a.id.localeCompare(b.id))
      .map(boundary => [boundary.id, neighborhoodOf(boundary)]),
  );
}
