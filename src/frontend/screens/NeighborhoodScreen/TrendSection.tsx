import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {freshLevel} from '../../../core/freshness';
import {slotAfter} from '../../../core/seoulTime';
import {HOURS_AHEAD, type Verdict} from '../../../core/verdict';
import {LevelLabel} from '../../components/LevelLabel';
import {Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {recordedText} from '../../wording/crowdWords';
import {defineMessages} from '../../wording/defineMessages';
import {LEVEL_SWATCHES} from '../../lib/theme';
import {slotText} from '../../wording/timeWords';
import {ChartSection} from './ChartSection';
import {ChartSurface} from './ChartSurface';
import {levelRuns} from './levelRuns';
import {TrendChart} from './TrendChart';
import {trendLayout} from './trendLayout';

const m = defineMessages({
  title: {id: 'trend.title', defaultMessage: 'Typical for the next 12 hours'},
  live: {id: 'trend.live', defaultMessage: 'Live level'},
});

export function TrendSection({
  areaId,
  verdict,
  width,
}: {
  areaId: string;
  verdict: Verdict;
  width: number;
}) {
  const intl = useIntl();
  const {colors, textScale} = useTheme();
  const {weekOf, readings, nowSlot} = useCity();
  const [touched, setTouched] = useState<number | null>(null);

  const week = weekOf(areaId);
  const slots = Array.from({length: HOURS_AHEAD + 1}, (_, ahead) =>
    slotAfter(nowSlot, ahead),
  );
  const quieterAhead =
    verdict.kind === 'quieterLater' ? slots.indexOf(verdict.slot) : undefined;
  const readAhead = touched ?? quieterAhead ?? 0;
  const readSlot = slotAfter(nowSlot, readAhead);
  const readout = `${slotText(intl, readSlot)} · ${recordedText(intl, week[readSlot], readSlot)}`;
  const liveLevel = freshLevel(readings.get(areaId));
  const layout = trendLayout(intl, width, textScale);
  const title = intl.formatMessage(m.title);

  return (
    <ChartSection
      title={title}
      testID="trend"
      lines={() => levelRuns(intl, week, slots)}>
      {liveLevel && (
        <View aria-hidden style={styles.key}>
          <View
            style={[
              styles.liveDot,
              {
                backgroundColor: LEVEL_SWATCHES[liveLevel].fill,
                borderColor: colors.accent,
              },
            ]}
          />
          <Text variant="detail" tone="muted">
            {intl.formatMessage(m.live)}
          </Text>
        </View>
      )}
      <ChartSurface
        testID="trend-chart"
        label={title}
        value={readAhead}
        last={HOURS_AHEAD}
        pageStep={3}
        valueText={readout}
        valueAt={layout.hoursAheadAt}
        onChange={setTouched}>
        <TrendChart
          layout={layout}
          hours={slots.map(slot => ({slot, typical: week[slot] ?? null}))}
          liveLevel={liveLevel}
          quieterAhead={quieterAhead}
          readAhead={readAhead}
        />
      </ChartSurface>
      <LevelLabel level={week[readSlot]?.level} text={readout} />
    </ChartSection>
  );
}

const styles = StyleSheet.create({
  key: {flexDirection: 'row', alignItems: 'center', gap: 6},
  liveDot: {width: 15, height: 15, borderRadius: 8, borderWidth: 2.5},
});
