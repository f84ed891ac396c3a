import type {ForecastLevel, Level} from '../../core/levels';

const light = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  sunken: '#EEF1F5',
  border: '#D9DEE5',
  outline: '#7D8795',
  text: '#14181F',
  muted: '#535D6C',
  accent: '#1459D9',
  onAccent: '#FFFFFF',
  inverse: '#14181F',
  onInverse: '#FFFFFF',
  danger: '#B3261E',
  notice: '#535D6C',
  onNotice: '#FFFFFF',
  night: '#E9EDF5',
  mapOutside: '#E5E8E6',
  mapLand: '#F8F8F4',
  mapWater: '#B9D9F3',
  mapLabel: '#5C6570',
  mapWaterLabel: '#24578A',
  mapSubway: '#59657A',
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#14181F',
  surface: '#1B2029',
  sunken: '#2A313D',
  border: '#363F4D',
  outline: '#8490A1',
  text: '#F2F4F7',
  muted: '#AAB3C0',
  accent: '#6EA8FF',
  onAccent: '#0B1220',
  inverse: '#F2F4F7',
  onInverse: '#14181F',
  danger: '#FF9C94',
  notice: '#4A5463',
  onNotice: '#FFFFFF',
  night: '#10141A',
  mapOutside: '#171B22',
  mapLand: '#262C36',
  mapWater: '#1E4463',
  mapLabel: '#96A0AE',
  mapWaterLabel: '#9CC4E8',
  mapSubway: '#B4BECC',
};

export const PALETTES = {light, dark};

export type Swatch = {fill: string; edge: string};

/** Lightness falls with each level, so the order reads without colour vision. */
export const LEVEL_SWATCHES: Record<Level | 'none', Swatch> = {
  quiet: {fill: '#A5E8B0', edge: '#2F8F4E'},
  normal: {fill: '#EBBE1E', edge: '#8F7100'},
  busy: {fill: '#F0761E', edge: '#A34700'},
  crowded: {fill: '#C2182B', edge: '#700B17'},
  none: {fill: '#C9CED6', edge: '#6B7482'},
};

export const FORECAST_SWATCHES: Record<ForecastLevel, Swatch> = {
  low: LEVEL_SWATCHES.quiet,
  medium: LEVEL_SWATCHES.normal,
  high: LEVEL_SWATCHES.crowded,
};

export const MARGIN = 20;
export const TARGET = 48;
export const PAGE_WIDTH = 640;
export const MAX_TEXT_SCALE = 2;
export const FLOATING_SHADOW = '0 1px 6px rgba(0, 0, 0, 0.2)';
