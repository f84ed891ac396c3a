import {Fragment, memo} from 'react';
import {useIntl} from 'react-intl';
import {G} from 'react-native-svg';
import {DISTRICTS} from '../../../../core/districts';
import type {LatLng} from '../../../../core/geometry';
import {hasDot} from '../../../../core/hitTest';
import {useCity} from '../../../contexts/CityContext';
import {useTheme} from '../../../contexts/ThemeContext';
import {
  collides,
  estimateTextWidth,
  withoutCollisions,
  type LabelBox,
} from '../../../lib/labelFitting';
import {nameOf} from '../../../wording/placeNames';
import {ChartText} from '../../ChartText';
import {toWorld} from '../camera';
import type {Frame} from './frame';

const AREA_NAMES_WITHIN_METRES_PER_DP = 20;
const MAX_NAME_SCALE = 1.4;
const DOT_BOX = {width: 12, height: 12};
/** Where a district's name is tried, in dp below its centre, to keep clear of the dots. */
const NUDGES = [0, -9, 9, -18, 18];

type Props = {frame: Frame; width: number; height: number};

function onScreen(point: LatLng, {left, top, metresPerDp}: Frame) {
  const {x, y} = toWorld(point);
  return {x: (x - left) / metresPerDp, y: (y - top) / metresPerDp};
}

function inSight(label: LabelBox, {width, height}: Props) {
  return (
    label.x > -label.width &&
    label.x < width + label.width &&
    label.y > 0 &&
    label.y < height
  );
}

function twoLines(name: string): string[] {
  const [first = name, second, ...rest] =
    name.match(/\S.{0,17}(?=\s|$)|\S+/g) ?? [];
  return second ? [first, rest.length ? `${second}…` : second] : [first];
}

export const DistrictNames = memo(function DistrictNames(props: Props) {
  const intl = useIntl();
  const {areas} = useCity();
  const {colors, textScale} = useTheme();
  const fontSize = 10 * Math.min(textScale, MAX_NAME_SCALE);
  const dots = areas.map(area => ({
    ...onScreen(area.centroid, props.frame),
    ...DOT_BOX,
  }));

  const labels = DISTRICTS.flatMap(district => {
    const text = nameOf(intl, district).replace(/-gu$/, '');
    const {x, y} = onScreen(district, props.frame);
    const width = estimateTextWidth(text, fontSize);
    const places = NUDGES.map(nudge => ({
      text,
      x,
      y: y + nudge,
      width,
      height: fontSize,
    }));
    return (
      places.find(
        label => inSight(label, props) && !collides(label, dots, -2),
      ) ?? []
    );
  });
  return withoutCollisions(labels, 0).map(({text, x, y}) => (
    <ChartText
      key={text}
      x={x}
      y={y + fontSize / 3}
      fontSize={fontSize}
      fill={colors.mapLabel}>
      {text}
    </ChartText>
  ));
});

/** With no street map beneath, names are what tells one shape from another. */
export const AreaNames = memo(function AreaNames({
  dimmed,
  ...props
}: Props & {dimmed: boolean}) {
  const intl = useIntl();
  const {areas} = useCity();
  const {colors, textScale} = useTheme();
  const {frame} = props;
  if (frame.metresPerDp > AREA_NAMES_WITHIN_METRES_PER_DP) return null;

  const fontSize = 11 * Math.min(textScale, MAX_NAME_SCALE);
  const lineHeight = fontSize * 1.15;
  const labels = areas.map(area => {
    const lines = twoLines(nameOf(intl, area));
    const {x, y} = onScreen(area.centroid, frame);
    const height = lines.length * lineHeight;
    const width = Math.max(
      ...lines.map(line => estimateTextWidth(line, fontSize)),
    );
    return {
      id: area.id,
      lines,
      x,
      y: hasDot(area, frame.metresPerDp) ? y + 10 + height / 2 : y,
      width,
      height,
    };
  });

  return (
    <G opacity={dimmed ? 0.8 : 1}>
      {withoutCollisions(
        labels.filter(label => inSight(label, props)),
        4,
      ).flatMap(({id, lines, x, y, height}) =>
        lines.map((line, index) => {
          const place = {
            x,
            y: y - height / 2 + (index + 0.8) * lineHeight,
            fontSize,
          };
          return (
            <Fragment key={`${id} ${index}`}>
              <ChartText
                strong
                {...place}
                stroke={colors.mapLand}
                strokeWidth={3}
                strokeLinejoin="round">
                {line}
              </ChartText>
              <ChartText strong {...place}>
                {line}
              </ChartText>
            </Fragment>
          );
        }),
      )}
    </G>
  );
});
