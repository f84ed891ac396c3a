import {useEffect, useState} from 'react';
import {Marker, Polyline} from 'react-native-maps';
import {useTheme} from '../../../contexts/ThemeContext';
import {pointAt} from '../frame';
import {LabelView} from '../labels/LabelView';
import type {MapLabel} from '../labels/mapLabel';
import type {MapRendererProps} from '../MapRenderer';
import {leaderLines} from '../scene';
import {LAYERS} from './AreaOverlays';
import {toCoordinate, toCoordinates} from './coordinates';

const MIDDLE = {x: 0.5, y: 0.5};
const DRAWN_AFTER_MS = 600;

type Props = Pick<MapRendererProps, 'scene' | 'onTap'>;

/** Google shows a picture of the view, and would take a new one on every frame until told to stop. */
function NameMarker({label, scene, onTap}: Props & {label: MapLabel}) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const point = pointAt(scene.frame, label.x, label.y);
  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={MIDDLE}
      tracksViewChanges={!drawn}
      onPress={() => onTap(point, scene.frame.metresPerDp)}
      testID={`name-${label.areaId}`}>
      <LabelView label={label} />
    </Marker>
  );
}

/** The areas' names alone: Google's base has its own stations and districts. */
export function NameMarkers(props: Props) {
  const {colors, dark} = useTheme();
  const names = props.scene.labels.filter(label => label.areaId);
  return (
    <>
      {leaderLines(props.scene).map((line, index) => (
        <Polyline
          key={index}
          coordinates={toCoordinates(line)}
          strokeColor={colors.text}
          strokeWidth={1}
          zIndex={LAYERS.lines}
          tappable={false}
        />
      ))}
      {names.map(label => (
        <NameMarker
          key={[
            label.key,
            label.lines,
            label.fontSize,
            label.align,
            dark,
          ].join()}
          label={label}
          {...props}
        />
      ))}
    </>
  );
}
