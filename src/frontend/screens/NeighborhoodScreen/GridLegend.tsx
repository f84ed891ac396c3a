import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {GridCell} from '../../../core/wire/crowds';
import {defineMessages} from '../../../core/wording/defineMessages';
import {fullDateText} from '../../../core/wording/timeWords';
import {SourceTag} from '../../components/city/SourceTag';
import {CELL_EDGE, cellShades} from '../../components/map/circles';
import {Text} from '../../components/Text';
import {useTheme} from '../../contexts/ThemeContext';

const m = defineMessages({
  unit: {
    id: 'grid.unit',
    defaultMessage: 'Residents per 250 m cell (present at 04:00)',
  },
  date: {id: 'grid.date', defaultMessage: 'Data from {date}'},
});

/** Three lines: the range, the unit and the date. */
export function GridLegend({
  cells,
  dataDate,
}: {
  cells: readonly GridCell[];
  dataDate: string;
}) {
  const intl = useIntl();
  const {dark} = useTheme();
  const counts = cells.map(cell => cell.residents);
  return (
    <>
      <View testID="grid-legend">
        <View style={styles.range}>
          {cellShades(dark).map((shade, index) => (
            <View
              key={shade}
              style={[
                styles.shade,
                {width: 8 + index * 2, backgroundColor: shade},
              ]}
            />
          ))}
          <Text variant="detail" style={styles.figures}>
            {`${intl.formatNumber(Math.min(...counts))}–${intl.formatNumber(Math.max(...counts))}`}
          </Text>
        </View>
        <Text variant="detail" tone="muted">
          {intl.formatMessage(m.unit)}
        </Text>
        <Text variant="detail" tone="muted">
          {intl.formatMessage(m.date, {date: fullDateText(intl, dataDate)})}
        </Text>
      </View>
      <SourceTag values="other" />
    </>
  );
}

const styles = StyleSheet.create({
  range: {flexDirection: 'row', alignItems: 'center', gap: 3},
  shade: {
    aspectRatio: 1,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: CELL_EDGE,
  },
  figures: {marginLeft: 6},
});
