export type Points = readonly ({x: number; y: number} | null | undefined)[];

/** A line through the points. The pen lifts at each one that is missing. */
export function linePath(points: Points): string {
  return points
    .map((point, at) =>
      point ? `${points[at - 1] ? 'L' : 'M'}${point.x} ${point.y}` : '',
    )
    .join('');
}
