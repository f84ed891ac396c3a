import type {Spot} from './mapLabel';

export type HaloTextProps = {
  lines: string[];
  width: number;
  align: Spot['align'];
  fontFamily: string;
  fontSize: number;
  color: string;
  halo: string;
  testID?: string;
};
