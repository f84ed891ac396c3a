import {useIntl} from 'react-intl';
import {G, Path} from 'react-native-svg';
import {
  calmWindows,
  isUnsteady,
  peakOf,
  type Span,
} from '../../../../core/dayShape';
import {defineMessages} from '../../../../core/wording/defineMessages';
import {ChartText} from '../../../components/ChartText';
import {UnsteadyMarks} from '../../../components/UnsteadyMarks';
import {useTheme} from '../../../contexts/ThemeContext';
import {estimateTextWidth} from '../../../lib/labelFitting';
import {shareOfScore} from './bars';
import {edgeOf, middleOf, topOf, type Track} from './trackLayout';
import type {Stop} from './useStops';

const m = defineMessages({
  calm: {
    id: 'slider.calm',
    defaultMessage: 'calm',
    description: 'A tiny label on a bracket over the usually calm hours',
  },
  peak: {
    id: 'slider.peak',
    defaultMessage: 'peak',
    description: 'A tiny label over the busiest hours',
  },
});

const FONT_SIZE = 11;
const BRACKET_Y = 7;
const TEXT_Y = BRACKET_Y + FONT_SIZE / 3;

/** Over one place's bars: its calm windows, its peak, and the calm hours that have been busy. */
export function DayMarks({track, hours}: {track: Track; hours: Stop[]}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const open = hours.map(({typical, closed}) => (closed ? null : typical));
  const windows = calmWindows(open);
  const peak = peakOf(open);

  function placeOf({from, until}: Span, text: string) {
    const [left, right] = [edgeOf(track, from) + 1, edgeOf(track, until) - 1];
    const half = estimateTextWidth(text, FONT_SIZE) / 2 + 3;
    return {left, right, middle: (left + right) / 2, half, text};
  }

  function bracket(window: Span) {
    const {left, right, middle, half, text} = placeOf(
      window,
      intl.formatMessage(m.calm),
    );
    const gap = right - left > 2 * half + 6 ? half : 0;
    return (
      <G key={window.from} testID={`track-calm-${window.from}-${window.until}`}>
        <Path
          d={`M${left} ${BRACKET_Y + 5}v-5H${middle - gap}m${2 * gap} 0H${right}v5`}
          fill="none"
          stroke={colors.muted}
          strokeWidth={1.25}
          strokeLinejoin="round"
        />
        {gap > 0 && (
          <ChartText x={middle} y={TEXT_Y} fontSize={FONT_SIZE}>
            {text}
          </ChartText>
        )}
      </G>
    );
  }

  function peakMark(span: Span) {
    const {left, right, middle, half, text} = placeOf(
      span,
      intl.formatMessage(m.peak),
    );
    const fits = windows.every(
      ({from, until}) =>
        edgeOf(track, until) < middle - half ||
        edgeOf(track, from) > middle + half,
    );
    const pointer = fits ? '' : `M${middle - 4} 5h8l-4 6z`;
    return (
      <G testID={`track-peak-${span.from}-${span.until}`}>
        <Path
          d={`M${left} 13H${right}v2H${left}z${pointer}`}
          fill={colors.text}
        />
        {fits && (
          <ChartText strong x={middle} y={TEXT_Y - 1} fontSize={FONT_SIZE}>
            {text}
          </ChartText>
        )}
      </G>
    );
  }

  return (
    <>
      {windows.map(bracket)}
      {peak && peakMark(peak)}
      <UnsteadyMarks
        testID="track-unsteady"
        points={open.flatMap((typical, hour) =>
          typical && isUnsteady(typical)
            ? {
                x: middleOf(track, hour + 1),
                y: topOf(shareOfScore(typical.meanScore)) - 2,
              }
            : [],
        )}
      />
    </>
  );
}
