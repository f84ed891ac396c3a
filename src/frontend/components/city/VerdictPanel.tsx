import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {isCalm} from '../../../core/levels';
import {defineMessages} from '../../../core/wording/defineMessages';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useVerdict, type Answer} from '../../hooks/useVerdict';
import type {Area} from '../../lib/area';
import {LEVEL_SWATCHES} from '../../lib/theme';
import {sharedMessages} from '../../wording/sharedMessages';
import {Icon} from '../Icon';
import {LoadLine} from '../LoadLine';
import {Heading, Text} from '../Text';
import {Touchable} from '../Touchable';

const m = defineMessages({
  rightNow: {
    id: 'card.verdictIsNow',
    defaultMessage: 'Right now: {verdict}',
    description:
      'Keeps a verdict about now apart from the other hour that the map shows',
  },
});

/** Each kind of news has its own icon as well as its own colour. */
const MOODS = {
  good: {icon: 'checkmark-circle', tint: 'quiet'},
  turning: {icon: 'time-outline', tint: 'normal'},
  bad: {icon: 'people', tint: 'busy'},
  alarm: {icon: 'warning', tint: 'crowded'},
  closed: {icon: 'lock-closed-outline', tint: 'none'},
  unknown: {icon: 'help-circle-outline', tint: 'none'},
} as const;

function moodOf({verdict, closed}: Answer): keyof typeof MOODS {
  switch (verdict.kind) {
    case 'unusual':
      return 'alarm';
    case 'quieterLater':
    case 'busyForAWhile':
      return 'bad';
    case 'good':
      return closed ? 'closed' : 'good';
    case 'busyFrom':
      return closed ? 'closed' : 'turning';
    case 'unknownLater':
      return isCalm(verdict.level) ? 'unknown' : 'bad';
    default:
      return 'unknown';
  }
}

type Props = {
  area: Area;
  /** A page's headline, a card's, or a card's second line under another hour. */
  rank: 'page' | 'card' | 'aside';
  maxScale?: number;
  onPress?: () => void;
};

/** The answer to "should I go now?". */
export function VerdictPanel({area, rank, maxScale, onPress}: Props) {
  const intl = useIntl();
  const {dark} = useTheme();
  const {readingsLoad} = useCity();
  const answer = useVerdict(area);

  if (readingsLoad.status !== 'loaded')
    return (
      <LoadLine
        load={readingsLoad}
        failedText={intl.formatMessage(sharedMessages.readingsFailed)}
      />
    );

  const mood = moodOf(answer);
  const {icon, tint} = MOODS[mood];
  const tone = mood === 'alarm' ? 'onNotice' : 'text';
  const opacity =
    mood === 'alarm' ? 'FF' : dark ? '33' : tint === 'quiet' ? '8C' : '47';
  const needsNow =
    rank === 'aside' &&
    ['good', 'busyForAWhile', 'noData'].includes(answer.verdict.kind);
  const text = needsNow
    ? intl.formatMessage(m.rightNow, {verdict: answer.text})
    : answer.text;
  const Panel = onPress ? Touchable : View;

  return (
    <Panel onPress={onPress} style={rank === 'aside' && styles.slimTarget}>
      <View
        testID={`verdict-${mood}`}
        style={[
          styles.panel,
          styles[rank],
          {backgroundColor: LEVEL_SWATCHES[tint].fill + opacity},
        ]}>
        <Icon name={icon} tone={tone} size={rank === 'aside' ? 18 : 22} />
        <View style={styles.texts}>
          {rank === 'page' ? (
            <Heading
              variant="headline"
              tone={tone}
              maxScale={maxScale}
              testID="place-verdict">
              {text}
            </Heading>
          ) : (
            <Text
              variant={rank === 'card' ? 'heading' : 'detail'}
              tone={tone}
              maxScale={maxScale}
              testID="verdict">
              {text}
            </Text>
          )}
          {answer.notes.map(note => (
            <Text
              key={note}
              variant={rank === 'page' ? 'detail' : 'caption'}
              tone={tone}
              maxScale={maxScale}>
              {note}
            </Text>
          ))}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
  },
  card: {flexGrow: 1},
  aside: {paddingVertical: 5, borderRadius: 10},
  // Drawn slimmer than its target, which reaches over the lines of text beside it.
  slimTarget: {marginVertical: -9.5, paddingVertical: 9.5},
  page: {gap: 10, paddingHorizontal: 14, paddingVertical: 12},
  texts: {flex: 1},
});
