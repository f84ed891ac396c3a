import {pointToPolygonDistance} from '@turf/point-to-polygon-distance';
import type {LatLng, Shape} from './geometry';
import {REPORT_RANGE_KM} from './reportRules';

/** Measured to the shape's edge, as some areas are kilometres long. */
export function withinReportRange({lat, lng}: LatLng, shape: Shape): boolean {
  return (
    pointToPolygonDistance([lng, lat], shape, {units: 'kilometers'}) <=
    REPORT_RANGE_KM
  );
}
