import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {fullDateText} from '../../../core/wording/timeWords';
import {Awaiting} from '../../components/Awaiting';
import {Notice} from '../../components/Notice';
import {useGrid} from '../../hooks/api/grid';
import type {Area} from '../../lib/area';
import {sharedMessages} from '../../wording/sharedMessages';
import {GridLegend} from './GridLegend';
import {GridMap} from './GridMap';

const m = defineMessages({
  failed: {
    id: 'grid.failed',
    defaultMessage: 'Couldn’t load the population grid.',
  },
  failedWithCopy: {
    id: 'grid.failedWithCopy',
    defaultMessage: 'Couldn’t load the latest grid. Showing data from {date}.',
  },
  empty: {
    id: 'grid.empty',
    defaultMessage: 'The city’s grid has no cells here.',
  },
});

type Props = {
  area: Area;
  width: number;
  /** Called when its spinner is laid out, and when what replaces that is, but at no later resize. */
  onAppear: () => void;
};

export function PopulationGrid({area, width, onAppear}: Props) {
  const intl = useIntl();
  const {data: cells, isError, isPending, refetch} = useGrid(area.id);
  const dataDate = cells?.[0]?.dataDate;
  const retry = () => void refetch();
  const laidOutPending = useRef<boolean>(undefined);

  function onLayout() {
    if (laidOutPending.current !== isPending) onAppear();
    laidOutPending.current = isPending;
  }

  return (
    <View testID="population-grid" onLayout={onLayout} style={styles.grid}>
      {isPending && <Awaiting error={null} onRetry={retry} />}
      {isError && (
        <Notice
          error
          text={
            dataDate
              ? intl.formatMessage(m.failedWithCopy, {
                  date: fullDateText(intl, dataDate),
                })
              : intl.formatMessage(m.failed)
          }
          action={{
            label: intl.formatMessage(sharedMessages.retry),
            onPress: retry,
          }}
        />
      )}
      {cells?.length === 0 && <Notice text={intl.formatMessage(m.empty)} />}
      {cells && dataDate && (
        <>
          <GridMap area={area} cells={cells} width={width} />
          <GridLegend cells={cells} dataDate={dataDate} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({grid: {gap: 10}});
