// react-native-svg itself, with its shapes watched.
import {Platform} from 'react-native';
import {logged} from './drawLog';

const svg = jest.requireActual('react-native-svg');

function watched(Shape) {
  return logged(props => {
    // RNSVGRenderable.mm copies such a path at each drawing, and never releases it.
    if (Platform.OS === 'ios' && props.vectorEffect === 'non-scaling-stroke')
      throw new Error('A non-scaling stroke leaks memory on iOS');
    return <Shape {...props} />;
  });
}

export const svgStandIn = {
  ...svg,
  __esModule: true,
  Path: watched(svg.Path),
  Circle: watched(svg.Circle),
};
