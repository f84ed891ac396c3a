import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {levelWord, sourceText} from '../../../core/wording/levelWords';
import {momentText, slotText} from '../../../core/wording/timeWords';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useShownHour, type ShownHour} from '../../hooks/shownLevels';
import {useFeed, useRefresh} from '../../hooks/useFeed';
import {FLOATING_SHADOW, TARGET} from '../../lib/theme';
import {mapViewActions} from '../../stores/mapView';
import {sharedMessages} from '../../wording/sharedMessages';

const m = defineMessages({
  typical: {
    id: 'map.typical',
    defaultMessage: 'Typical · {slot}',
    description: 'The map shows recorded values; {slot} is like "Fri 19:00"',
  },
  typicalHoliday: {
    id: 'map.typicalHoliday',
    defaultMessage: 'Typical · holiday {slot}',
    description:
      'The hour falls on a public holiday, so Sunday’s values are shown',
  },
  backToNow: {id: 'map.backToNow', defaultMessage: 'Back to now'},
  refresh: {id: 'map.refresh', defaultMessage: 'Refresh'},
});

export function StatusPill() {
  const hour = useShownHour();
  return hour ? <TypicalBadge {...hour} /> : <UpdatedChip />;
}

function UpdatedChip() {
  const intl = useIntl();
  const {now, readingsLoad} = useCity();
  const {age, offline, delayed, refreshing} = useFeed();
  const refresh = useRefresh();
  const withoutReadings =
    readingsLoad.status === 'loaded'
      ? levelWord(intl, undefined)
      : intl.formatMessage(sharedMessages[readingsLoad.status]);
  // Over a banner it gives the banner's time.
  const moment = offline || delayed ? 'measuredAt' : 'updatedAt';
  return (
    <Pill
      text={
        age
          ? intl.formatMessage(sharedMessages.updated, {
              time: momentText(intl, age[moment], now),
            })
          : withoutReadings
      }
      action={intl.formatMessage(m.refresh)}
      busy={refreshing}
      onPress={refresh}
    />
  );
}

function TypicalBadge({slot, holiday}: ShownHour) {
  const intl = useIntl();
  return (
    <Pill
      typical
      text={intl.formatMessage(holiday ? m.typicalHoliday : m.typical, {
        slot: slotText(intl, slot),
      })}
      action={intl.formatMessage(m.backToNow)}
      onPress={mapViewActions.returnToNow}
    />
  );
}

type PillProps = {
  text: string;
  action: string;
  typical?: boolean;
  busy?: boolean;
  onPress: () => void;
};

function Pill({text, action, typical, busy, onPress}: PillProps) {
  const {colors} = useTheme();
  const source = sourceText(useIntl(), useCity().source);
  const tone = typical ? 'onAccent' : 'onInverse';
  return (
    <Touchable
      aria-label={[text, source, action].filter(Boolean).join('. ')}
      testID={typical ? 'typical-badge' : 'updated-chip'}
      onPress={onPress}
      style={[
        styles.pill,
        {backgroundColor: typical ? colors.accent : colors.inverse},
      ]}>
      <View style={styles.texts}>
        <Text variant="label" tone={tone} maxScale={1.5} style={styles.text}>
          {text}
        </Text>
        {source && (
          <Text
            variant="caption"
            tone={tone}
            maxScale={1.25}
            style={styles.text}>
            {source}
          </Text>
        )}
      </View>
      {busy ? (
        <ActivityIndicator
          aria-hidden
          color={colors[tone]}
          style={styles.spinner}
        />
      ) : (
        <Icon name={typical ? 'close' : 'refresh'} tone={tone} size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 18,
    paddingRight: 12,
    paddingVertical: 3,
    borderRadius: TARGET,
    boxShadow: FLOATING_SHADOW,
  },
  texts: {flexShrink: 1},
  text: {textAlign: 'center', fontVariant: ['tabular-nums']},
  spinner: {width: 18, height: 18},
});
