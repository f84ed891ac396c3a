import {memo} from 'react';
import {useIntl} from 'react-intl';
import Svg, {Path, Rect} from 'react-native-svg';
import {isUnsteady} from '../../../core/dayShape';
import {mayBeClosed} from '../../../core/gates';
import {LEVELS, scoreOf, type Level} from '../../../core/levels';
import {hourDigits} from '../../../core/seoulTime';
import type {TypicalWeek} from '../../../core/typical';
import type {Gate} from '../../../core/wire/areas';
import {weekdayName} from '../../../core/wording/timeWords';
import {ChartText} from '../../components/ChartText';
import {HatchedRect} from '../../components/HatchedRect';
import {UnsteadyMarks} from '../../components/UnsteadyMarks';
import {useTheme} from '../../contexts/ThemeContext';
import {LEVEL_SWATCHES} from '../../lib/theme';
import {cellOf, MONDAY_FIRST, type WeekLayout} from './weekLayout';

const GAP = 1.5;

const shareOf = (level: Level) => 0.2 + 0.2 * scoreOf(level);

export function WeekChart({
  layout,
  week,
  gate,
  readCell,
}: {
  layout: WeekLayout;
  week: TypicalWeek;
  gate: Gate | null;
  readCell: number;
}) {
  const {colors} = useTheme();
  const {x, y} = layout.cornerOf(readCell);
  return (
    <Svg width={layout.width} height={layout.height}>
      <Cells layout={layout} week={week} gate={gate} />
      <Rect
        x={x - 1}
        y={y - 1}
        width={layout.pitch - GAP + 2}
        height={layout.rowHeight - GAP + 2}
        rx={3}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        testID="week-read"
      />
    </Svg>
  );
}

const Cells = memo(function Cells({
  layout,
  week,
  gate,
}: {
  layout: WeekLayout;
  week: TypicalWeek;
  gate: Gate | null;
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
          d={cellsPath(slot => week[slot]?.level === level, shareOf(level))}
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
      <UnsteadyMarks
        testID="week-unsteady"
        points={week.flatMap((typical, slot) => {
          if (!typical || !isUnsteady(typical)) return [];
          const {x, y} = cornerOf(cellOf(slot));
          const top = y + height * (1 - shareOf(typical.level));
          return {x: x + width / 2, y: top - 2};
        })}
      />
      {gate && (
        <Path
          d={cellsPath(slot => mayBeClosed(gate, slot), 1)}
          fill={colors.background}
          stroke={colors.background}
          opacity={0.7}
          testID="week-closed"
        />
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
