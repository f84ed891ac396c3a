import {useIntl} from 'react-intl';
import {Rect} from 'react-native-svg';
import {defineMessages} from '../../../../core/wording/defineMessages';
import {ChartText} from '../../../components/ChartText';
import {MeasuredLine} from '../../../components/MeasuredLine';
import {useTheme} from '../../../contexts/ThemeContext';
import {estimateTextWidth} from '../../../lib/labelFitting';
import {shareOfScore} from './bars';
import {LANE_HEIGHT, middleOf, topOf, type Track} from './trackLayout';
import type {Stop} from './useStops';

const m = defineMessages({
  today: {
    id: 'slider.measuredToday',
    defaultMessage: 'today',
    description: 'A tiny label on the line of what was measured today',
  },
});

const FONT_SIZE = 11;
const TAG_HEIGHT = 14;

/** What was measured today: an ink line over the typical bars, named at its start. */
export function TodayLine({track, hours}: {track: Track; hours: Stop[]}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const points = hours.map(
    ({measured}, hour) =>
      measured && {
        x: middleOf(track, hour + 1),
        y: topOf(shareOfScore(measured.meanScore)),
      },
  );
  const first = points.find(Boolean);
  if (!first) return null;

  const text = intl.formatMessage(m.today);
  const width = estimateTextWidth(text, FONT_SIZE) + 8;
  const tagX = Math.min(first.x - 3, track.width - width);
  // The day starts with its lowest bars, so the tag hides least there.
  const above = first.y - TAG_HEIGHT + 3;
  const tagY =
    above > LANE_HEIGHT + TAG_HEIGHT / 2 ? above : first.y + TAG_HEIGHT - 3;

  return (
    <>
      <MeasuredLine points={points} weight={1.5} testID="track-measured" />
      <Rect
        x={tagX}
        y={tagY - TAG_HEIGHT / 2}
        width={width}
        height={TAG_HEIGHT}
        rx={TAG_HEIGHT / 2}
        fill={colors.inverse}
      />
      <ChartText
        strong
        x={tagX + width / 2}
        y={tagY + FONT_SIZE / 3}
        fontSize={FONT_SIZE}
        fill={colors.onInverse}>
        {text}
      </ChartText>
    </>
  );
}
