import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {IconButton} from '../../components/IconButton';
import {Heading, Text} from '../../components/Text';

const m = defineMessages({
  asText: {id: 'chart.asText', defaultMessage: 'Show as text'},
  asChart: {id: 'chart.asChart', defaultMessage: 'Show as a chart'},
});

type Props = {
  title: string;
  lines: () => string[];
  testID: string;
  /** Stays above both the chart and its text. */
  intro?: ReactNode;
  children: ReactNode;
};

/** A chart, and the same facts as text. */
export function ChartSection({title, lines, testID, intro, children}: Props) {
  const intl = useIntl();
  const [asText, setAsText] = useState(false);
  return (
    <View testID={testID} style={styles.section}>
      <View style={styles.header}>
        <Heading style={styles.title}>{title}</Heading>
        <IconButton
          icon={asText ? 'stats-chart-outline' : 'list-outline'}
          tone="muted"
          label={intl.formatMessage(asText ? m.asChart : m.asText)}
          onPress={() => setAsText(!asText)}
        />
      </View>
      {intro}
      {asText
        ? lines().map(line => (
            <Text key={line} variant="detail">
              {line}
            </Text>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -12,
    marginVertical: -6,
  },
  title: {flex: 1},
});
