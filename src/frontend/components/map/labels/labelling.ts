import type {IntlShape} from 'react-intl';
import type {LatLng} from '../../../../core/geometry';
import type {Area} from '../../../lib/area';
import type {LabelBox} from '../../../lib/labelFitting';
import type {Viewport} from '../camera';
import type {Frame} from '../frame';

/** What a scene needs to know, if it is to have names. */
export type Labelling = {
  intl: IntlShape;
  textScale: number;
  viewport: Viewport;
  controls: readonly LabelBox[];
  unusualIds: ReadonlySet<string>;
  starredIds: ReadonlySet<string>;
};

export type LabelState = Labelling & {
  frame: Frame;
  areas: readonly Area[];
  dottedIds: ReadonlySet<string>;
  selected: Area | null;
  user: LatLng | undefined;
};
