import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {mayBeClosed} from '../../../core/gates';
import type {Measured} from '../../../core/measuredHours';
import {slotOf, type Slot} from '../../../core/seoulTime';
import {TYPICAL_DATES, type Typical} from '../../../core/typical';
import {defineMessages} from '../../../core/wording/defineMessages';
import {slotText} from '../../../core/wording/timeWords';
import {IconButton} from '../../components/IconButton';
import {LevelMark} from '../../components/LevelMark';
import {Text, TEXT_VARIANTS} from '../../components/Text';
import {useTheme} from '../../contexts/ThemeContext';
import type {Area} from '../../lib/area';
import {estimateTextWidth} from '../../lib/labelFitting';
import {TARGET} from '../../lib/theme';
import type {TimeChoice} from '../../stores/mapView';
import {
  closedText,
  measuredText,
  steadinessText,
} from '../../wording/typicalWords';
import {useShowOnMap} from './useShowOnMap';

const m = defineMessages({
  showOnMap: {
    id: 'week.showOnMap',
    defaultMessage: 'Show {slot} on the map',
    description: '{slot} is a day and hour, such as "Fri 19:00"',
  },
  hint: {id: 'chart.hint', defaultMessage: 'Touch the chart to read an hour'},
});

export type ReadHour = {
  slot: Slot;
  rowSlot: Slot;
  typical: Typical | null | undefined;
  measured?: Measured;
};

const PADDING = 12;
const GAP = 8;
const MARK_WIDTH = 32;

/** The hour with what sets it apart, and then its record. */
function linesOf(intl: IntlShape, hour: ReadHour, {gate}: Area) {
  const {slot, rowSlot, typical, measured} = hour;
  const title = [
    slotText(intl, slot),
    measured && measuredText(intl, measured.level),
    !measured && mayBeClosed(gate, slot) && closedText(intl),
  ];
  return [
    title.filter(Boolean).join(' · '),
    steadinessText(intl, typical, rowSlot),
  ] as const;
}

export function readoutText(
  intl: IntlShape,
  hour: ReadHour | undefined,
  area: Area,
): string {
  return hour
    ? linesOf(intl, hour, area).join(' · ')
    : intl.formatMessage(m.hint);
}

const WORDIEST: ReadHour = {
  slot: slotOf(3, 20),
  rowSlot: slotOf(3, 20),
  typical: {
    level: 'crowded',
    meanScore: 4,
    dayCount: TYPICAL_DATES,
    busyDayCount: TYPICAL_DATES,
  },
  measured: {level: 'crowded', meanScore: 4},
};

type Props = {
  area: Area;
  width: number;
  /** Absent while the hour being read lies outside this chart. */
  read: {hour: ReadHour; onMap: TimeChoice} | undefined;
};

/** Reads one hour. It always has room for the wordiest, so nothing below it moves. */
export function ChartReadout({area, width, read}: Props) {
  const intl = useIntl();
  const {colors, textScale} = useTheme();
  const showOnMap = useShowOnMap(area);
  const {size, line} = TEXT_VARIANTS.detail;
  const marked = textScale <= 1.3;
  const room =
    width - PADDING - TARGET - 2 * GAP - (marked ? MARK_WIDTH + GAP : 0);
  // Lines break between words, so they are never quite full.
  const lineCount = linesOf(intl, WORDIEST, area).reduce(
    (sum, text) =>
      sum + Math.ceil(estimateTextWidth(text, size * textScale) / (0.9 * room)),
    0,
  );
  const [title, record] = read ? linesOf(intl, read.hour, area) : [];

  return (
    <View
      testID="chart-readout"
      style={[
        styles.box,
        {
          backgroundColor: colors.sunken,
          minHeight: Math.max(TARGET, lineCount * line * textScale) + GAP,
        },
      ]}>
      {read && marked && (
        <LevelMark level={(read.hour.measured ?? read.hour.typical)?.level} />
      )}
      <View style={styles.texts}>
        {title && <Text variant="tag">{title}</Text>}
        <Text variant="detail" tone={read ? 'text' : 'muted'}>
          {record ?? intl.formatMessage(m.hint)}
        </Text>
      </View>
      {read && (
        <IconButton
          icon="map-outline"
          tone="accent"
          label={intl.formatMessage(m.showOnMap, {
            slot: slotText(intl, read.hour.slot),
          })}
          onPress={() => showOnMap(read.onMap)}
          style={{backgroundColor: colors.surface}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: PADDING,
    paddingRight: GAP,
    borderRadius: 14,
  },
  texts: {flex: 1},
});
