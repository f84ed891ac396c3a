import {Fragment} from 'react';
import {useIntl} from 'react-intl';
import Svg, {Circle, Line, Rect} from 'react-native-svg';
import {LEVELS, scoreOf, type Level} from '../../../core/levels';
import {hourDigits, hourOf, type Slot} from '../../../core/seoulTime';
import {levelWord} from '../../../core/wording/levelWords';
import {ChartText} from '../../components/ChartText';
import {HatchedRect} from '../../components/HatchedRect';
import {MeasuredLine} from '../../components/MeasuredLine';
import {useTheme} from '../../contexts/ThemeContext';
import {estimateTextWidth, withoutCollisions} from '../../lib/labelFitting';
import {LEVEL_SWATCHES} from '../../lib/theme';
import {sharedMessages} from '../../wording/sharedMessages';
import type {TrendHour} from './trendHours';
import type {TrendLayout} from './trendLayout';
import {UsualLine} from './UsualLine';

type Props = {
  layout: TrendLayout;
  hours: TrendHour[];
  /** Whether hours without a typical value are marked. */
  hatched: boolean;
  liveLevel: Level | undefined;
  quieterSlot: Slot | null;
  /** -1 for none. */
  readColumn: number;
};

export function TrendChart({
  layout,
  hours,
  hatched,
  liveLevel,
  quieterSlot,
  readColumn,
}: Props) {
  const intl = useIntl();
  const {colors} = useTheme();
  const {width, height, fontSize, pitch, labelY, xOf, yOf} = layout;
  const [top, bottom] = [yOf(LEVELS.length), yOf(1)];
  const nowX = xOf(hours.findIndex(({ahead}) => ahead === 0));

  const pointsOf = (scoreAt: (hour: TrendHour) => number | undefined) =>
    hours.map((hour, column) => {
      const score = scoreAt(hour);
      return score === undefined ? null : {x: xOf(column), y: yOf(score)};
    });
  const labels = hours.flatMap(({slot, ahead}, column) => {
    const rank = ahead === 0 ? 0 : slot === quieterSlot ? 1 : 2;
    if (rank === 2 && hourOf(slot) % 3 !== 0) return [];
    const text =
      ahead === 0
        ? intl.formatMessage(sharedMessages.now)
        : hourDigits(hourOf(slot));
    const size = estimateTextWidth(text, fontSize);
    const x = Math.min(xOf(column), width - size / 2);
    return {text, rank, x, y: 0, width: size, height: 1};
  });

  return (
    <Svg width={width} height={height}>
      {readColumn >= 0 && (
        <Rect
          x={xOf(readColumn) - 10}
          y={top - 11}
          width={20}
          height={bottom - top + 22}
          rx={10}
          fill={colors.sunken}
          testID="trend-read"
        />
      )}
      {LEVELS.map(level => (
        <Fragment key={level}>
          <Line
            x1={xOf(0)}
            x2={xOf(hours.length - 1)}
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
        x1={nowX}
        x2={nowX}
        y1={top - 6}
        y2={bottom + 6}
        stroke={colors.accent}
        strokeWidth={2}
        testID="trend-now"
      />
      <UsualLine
        points={pointsOf(({typical}) => typical?.meanScore)}
        testID="trend-line"
      />
      {hours.map(({slot, typical}, column) =>
        typical ? (
          <Fragment key={slot}>
            {slot === quieterSlot && (
              <Circle
                cx={xOf(column)}
                cy={yOf(typical.meanScore)}
                r={9}
                fill={colors.background}
                stroke={colors.accent}
                strokeWidth={2}
                testID="trend-quieter"
              />
            )}
            <Circle
              cx={xOf(column)}
              cy={yOf(typical.meanScore)}
              r={5}
              fill={LEVEL_SWATCHES[typical.level].fill}
              stroke={LEVEL_SWATCHES[typical.level].edge}
              testID={`trend-hour-${hourOf(slot)}`}
            />
          </Fragment>
        ) : (
          hatched && (
            <HatchedRect
              key={slot}
              x={xOf(column) - pitch * 0.4}
              y={bottom - 14}
              width={pitch * 0.8}
              height={14}
            />
          )
        ),
      )}
      <MeasuredLine
        points={pointsOf(({ahead, measured}) =>
          ahead === 0 && liveLevel ? scoreOf(liveLevel) : measured?.meanScore,
        )}
        testID="trend-measured"
      />
      {liveLevel && (
        <Circle
          cx={nowX}
          cy={yOf(scoreOf(liveLevel))}
          r={7.5}
          fill={LEVEL_SWATCHES[liveLevel].fill}
          stroke={colors.text}
          strokeWidth={2.5}
          testID="trend-live"
        />
      )}
      {withoutCollisions(
        labels.sort((a, b) => a.rank - b.rank),
        6,
      ).map(({text, rank, x}) => (
        <ChartText
          key={text}
          x={x}
          y={labelY}
          fontSize={fontSize}
          strong={rank < 2}>
          {text}
        </ChartText>
      ))}
    </Svg>
  );
}
