import {memo} from 'react';
import {useIntl} from 'react-intl';
import Svg, {Path, Rect} from 'react-native-svg';
import {LEVELS, scoreOf} from '../../../core/levels';
import {hourDigits} from '../../../core/seoulTime';
import type {TypicalWeek} from '../../../core/typical';
import {ChartText} from '../../components/ChartText';
import {HatchedRect} from '../../components/HatchedRect';
import {useTheme} from '../../contexts/ThemeContext';
import {LEVEL_SWATCHES} from '../../lib/theme';
import {weekdayName} from '../../wording/timeWords';
import {cellOf, MONDAY_FIRST, type WeekLayout} from './weekLayout';

const GAP = 1.5;

export function WeekChart({
  layout,
  week,
  readCell,
}: {
  layout: WeekLayout;
  week: TypicalWeek;
  readCell: number;
}) {
  const {colors} = useTheme();
  const {x, y} = layout.cornerOf(readCell);
  return (
    <Svg width={layout.width} height={layout.height}>
      <Cells layout={layout} week={week} />
      <Rect
        x={x - 1}
        y={y - 1}
        width={layout.pitch - GAP + 2}
        height={layout.rowHeight - GAP + 2}
        rx={3}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
      />
    </Svg>
  );
}

const Cells = memo(function Cells({
  layout,
  week,
}: {
  layout: WeekLayout;
  week: TypicalWeek;
}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const {fontSize, pitch, rowHeight, cornerOf} = layout;
  const [width, height] = [pitch - GAP, rowHeight - GAP];

  /** Each cell is filled to its level, so height says what colour says. */
  function cellsPath(include: (slot: number) => boolean, share: number) {
    return week
      .map((_, slot) => {
        const {x, y} = cornerOf(cellOf(slot));
        return include(slot)
          ? `M${x} ${y + height}v${-height * share}h${width}v${height * share}z`
          : '';
      })
      .join('');
  }

  return (
    <>
      <Path d={cellsPath(() => true, 1)} fill={colors.sunken} />
      {LEVELS.map(level => (
        <Path
          key={level}
          d={cellsPath(
            slot => week[slot]?.level === level,
            0.2 + 0.2 * scoreOf(level),
          )}
          fill={LEVEL_SWATCHES[level].fill}
          stroke={LEVEL_SWATCHES[level].edge}
          strokeWidth={0.4}
          testID={`week-cells-${level}`}
        />
      ))}
      {week.map(
        (typical, slot) =>
          !typical && (
            <HatchedRect
              key={slot}
              {...cornerOf(cellOf(slot))}
              width={width}
              height={height}
            />
          ),
      )}
      {MONDAY_FIRST.map((day, row) => (
        <ChartText
          key={day}
          x={0}
          y={cornerOf(row * 24).y + height / 2 + fontSize / 3}
          fontSize={fontSize}
          textAnchor="start">
          {weekdayName(intl, day)}
        </ChartText>
      ))}
      {[0, 6, 12, 18].map(hour => (
        <ChartText
          key={hour}
          x={cornerOf(hour).x + width / 2}
          y={cornerOf(7 * 24).y + fontSize * 1.15}
          fontSize={fontSize}>
          {hourDigits(hour)}
        </ChartText>
      ))}
    </>
  );
});
