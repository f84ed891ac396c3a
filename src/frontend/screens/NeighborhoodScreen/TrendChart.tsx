import {Fragment} from 'react';
import {useIntl} from 'react-intl';
import Svg, {Circle, Line, Path, Rect} from 'react-native-svg';
import {LEVELS, scoreOf, type Level} from '../../../core/levels';
import {hourDigits, hourOf, type Slot} from '../../../core/seoulTime';
import type {Typical} from '../../../core/typical';
import {HOURS_AHEAD} from '../../../core/verdict';
import {ChartText} from '../../components/ChartText';
import {HatchedRect} from '../../components/HatchedRect';
import {useTheme} from '../../contexts/ThemeContext';
import {levelWord} from '../../wording/crowdWords';

import {estimateTextWidth, withoutCollisions} from '../../lib/labelFitting';
import {sharedMessages} from '../../wording/sharedMessages';
import {LEVEL_SWATCHES} from '../../lib/theme';
import type {TrendLayout} from './trendLayout';

type Props = {
  layout: TrendLayout;
  /** The current hour, then the next twelve. */
  hours: {slot: Slot; typical: Typical | null}[];
  liveLevel: Level | undefined;
  quieterAhead: number | undefined;
  readAhead: number;
};

export function TrendChart({
  layout,
  hours,
  liveLevel,
  quieterAhead,
  readAhead,
}: Props) {
  const intl = useIntl();
  const {colors} = useTheme();
  const {width, height, fontSize, pitch, labelY, xOf, yOf} = layout;
  const [top, bottom] = [yOf(LEVELS.length), yOf(1)];

  // The pen lifts at each hour without data.
  const line = hours
    .map(({typical}, ahead) =>
      typical
        ? `${hours[ahead - 1]?.typical ? 'L' : 'M'}${xOf(ahead)} ${yOf(typical.meanScore)}`
        : '',
    )
    .join('');
  const labels = hours.flatMap(({slot}, ahead) => {
    const strong = ahead === 0 || ahead === quieterAhead;
    if (!strong && hourOf(slot) % 3 !== 0) return [];
    const text =
      ahead === 0
        ? intl.formatMessage(sharedMessages.now)
        : hourDigits(hourOf(slot));
    return {
      text,
      strong,
      x: xOf(ahead),
      y: 0,
      width: estimateTextWidth(text, fontSize),
      height: 1,
    };
  });

  return (
    <Svg width={width} height={height}>
      <Rect
        x={xOf(readAhead) - 10}
        y={top - 11}
        width={20}
        height={bottom - top + 22}
        rx={10}
        fill={colors.sunken}
      />
      {LEVELS.map(level => (
        <Fragment key={level}>
          <Line
            x1={xOf(0)}
            x2={xOf(HOURS_AHEAD)}
            y1={yOf(scoreOf(level))}
            y2={yOf(scoreOf(level))}
            stroke={colors.border}
          />
          <ChartText
            x={0}
            y={yOf(scoreOf(level)) + fontSize / 3}
            fontSize={fontSize}
            textAnchor="start">
            {levelWord(intl, level)}
          </ChartText>
        </Fragment>
      ))}
      <Line
        x1={xOf(0)}
        x2={xOf(0)}
        y1={top - 6}
        y2={bottom + 6}
        stroke={colors.accent}
        strokeWidth={2}
        testID="trend-now"
      />
      <Path
        d={line}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        strokeLinejoin="round"
        testID="trend-line"
      />
      {hours.map(({slot, typical}, ahead) =>
        typical ? (
          <Fragment key={slot}>
            {ahead === quieterAhead && (
              <Circle
                cx={xOf(ahead)}
                cy={yOf(typical.meanScore)}
                r={9}
                fill={colors.background}
                stroke={colors.accent}
                strokeWidth={2}
                testID="trend-quieter"
              />
            )}
            <Circle
              cx={xOf(ahead)}
              cy={yOf(typical.meanScore)}
              r={4.5}
              fill={LEVEL_SWATCHES[typical.level].fill}
              stroke={LEVEL_SWATCHES[typical.level].edge}
              testID={`trend-hour-${hourOf(slot)}`}
            />
          </Fragment>
        ) : (
          <HatchedRect
            key={slot}
            x={xOf(ahead) - pitch * 0.4}
            y={bottom - 14}
            width={pitch * 0.8}
            height={14}
          />
        ),
      )}
      {liveLevel && (
        <Circle
          cx={xOf(0)}
          cy={yOf(scoreOf(liveLevel))}
          r={7.5}
          fill={LEVEL_SWATCHES[liveLevel].fill}
          stroke={colors.accent}
          strokeWidth={2.5}
          testID="trend-live"
        />
      )}
      {withoutCollisions(
        labels.sort((a, b) => Number(b.strong) - Number(a.strong)),
        6,
      ).map(({text, strong, x}) => (
        <ChartText
          key={text}
          x={x}
          y={labelY}
          fontSize={fontSize}
          strong={strong}>
          {text}
        </ChartText>
      ))}
    </Svg>
  );
}
