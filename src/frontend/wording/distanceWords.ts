import type {IntlShape} from 'react-intl';

/** "450 m", "1.2 km", "22 km". Korean writes the units the same way. */
export function distanceText(intl: IntlShape, km: number): string {
  const metres = Math.max(50, Math.round(km * 20) * 50);
  if (metres < 1000) return `${metres}\u00A0m`;
  return `${intl.formatNumber(km, {maximumFractionDigits: km < 10 ? 1 : 0})}\u00A0km`;
}
