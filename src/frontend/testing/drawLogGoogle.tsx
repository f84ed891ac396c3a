// react-native-maps with Google, behaving as its native source does. An overlay's
// host view has the props that Google would draw, with strokes in dp.
import {createContext, use, useImperativeHandle, useRef, useState} from 'react';
import {PixelRatio, Platform, View} from 'react-native';
import {logged} from './drawLog';

const android = Platform.OS === 'android';
const Attachment = createContext(0);
const animateCamera = jest.fn();

function MapView({ref, children, onMapReady, ...props}) {
  const [ready, setReady] = useState(false);
  const [attachment, setAttachment] = useState(0);
  const camera = useRef(props.initialCamera);
  const latest = useRef(props);
  latest.current = props;

  function comeToRest(at, isGesture) {
    latest.current.onRegionChangeStart?.({}, {isGesture});
    camera.current = at;
    latest.current.onRegionChangeComplete?.({}, {isGesture});
  }
  useImperativeHandle(ref, () => ({
    getCamera: async () => camera.current,
    setCamera: to => comeToRest(to, false),
    animateCamera(to, options) {
      animateCamera(to, options);
      setTimeout(() => comeToRest(to, false), options.duration);
    },
  }));

  return (
    <View
      testID="google-map"
      {...props}
      onMapReady={() => {
        setReady(true);
        onMapReady?.();
      }}
      onDragTo={to => comeToRest({...camera.current, ...to}, true)}
      // MapView.java, onAttachedToWindow: it reports ready again, and adds each overlay back.
      onReattach={() => {
        if (!android) return;
        setAttachment(attachment + 1);
        onMapReady?.();
      }}>
      <Attachment value={attachment}>{ready && children}</Attachment>
    </View>
  );
}

/** On Android an overlay that is added back has its first options, until a prop next changes. */
function useDrawnProps(props) {
  const attachment = use(Attachment);
  const native = useRef({
    attachment,
    first: props,
    told: props,
    drawn: props,
  }).current;
  if (native.attachment !== attachment)
    Object.assign(native, {attachment, drawn: native.first});
  const changes = Object.entries(props).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(native.told[name]),
  );
  native.told = props;
  native.drawn = {...native.drawn, ...Object.fromEntries(changes)};
  return native.drawn;
}

function Overlay(props) {
  return <View {...useDrawnProps(props)} />;
}

/** CircleManager.java hands the width on as pixels; the others multiply it by the density. */
function Circle({strokeWidth, ...props}) {
  const dp = android ? strokeWidth / PixelRatio.get() : strokeWidth;
  return <Overlay {...props} strokeWidth={dp} />;
}

export const googleMapsStandIn = {
  __esModule: true,
  default: MapView,
  PROVIDER_GOOGLE: 'google',
  animateCamera,
  Polygon: logged(Overlay),
  Circle: logged(Circle),
  Polyline: Overlay,
  Marker: View,
};
