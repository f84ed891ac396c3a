import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {LEVELS} from '../../../core/levels';
import {defineMessages} from '../../../core/wording/defineMessages';
import {levelWord} from '../../../core/wording/levelWords';
import {Heading, Text} from '../../components/Text';
import {useReportCounts} from '../../hooks/api/reports';
import {failureText} from '../../wording/failureWords';
import {sharedMessages} from '../../wording/sharedMessages';

const m = defineMessages({
  title: {id: 'reports.title', defaultMessage: 'Reports in the last hour'},
  none: {
    id: 'reports.none',
    defaultMessage: 'None yet',
    description: 'Nobody has reported this place in the last hour',
  },
});

export function ReportCounts({areaId}: {areaId: string}) {
  const intl = useIntl();
  const {data: counts, error} = useReportCounts(areaId);

  function text() {
    if (error) return failureText(intl, error);
    if (!counts) return intl.formatMessage(sharedMessages.loading);
    const reported = LEVELS.filter(level => counts[level] > 0).map(
      level => `${levelWord(intl, level)} ${intl.formatNumber(counts[level])}`,
    );
    return reported.join(' · ') || intl.formatMessage(m.none);
  }

  return (
    <View style={styles.section}>
      <Heading>{intl.formatMessage(m.title)}</Heading>
      <Text tone="muted" testID="report-counts">
        {text()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: 4}});
