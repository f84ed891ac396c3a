import {dotRadiusMetres, type AreaPaint} from '../paints';

/** The attributes that a paint gives a shape. */
export type Look = (paint: AreaPaint) => {
  fill: string;
  stroke: string;
  r?: number;
};

export const shapeLook: Look = paint => ({
  fill: paint.fill,
  stroke: paint.edge,
  'data-level': paint.level,
});

export const dotLook =
  (metresPerDp: number): Look =>
  paint => ({
    fill: paint.dotFill,
    stroke: paint.edge,
    r: dotRadiusMetres(paint, metresPerDp),
  });
