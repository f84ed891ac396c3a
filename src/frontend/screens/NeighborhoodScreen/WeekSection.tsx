import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {HOURS_IN_WEEK, slotOf} from '../../../core/seoulTime';
import {Button} from '../../components/Button';
import {LevelLabel} from '../../components/LevelLabel';
import {Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {useSelectArea} from '../../hooks/useSelectArea';
import type {Area} from '../../lib/area';
import {recordedText} from '../../wording/crowdWords';
import {defineMessages} from '../../wording/defineMessages';
import {slotText, weekdayName} from '../../wording/timeWords';
import {BACK_TO_MAP} from '../../navigation/routes';
import {ChartSection} from './ChartSection';
import {ChartSurface} from './ChartSurface';
import {levelRuns} from './levelRuns';
import {WeekChart} from './WeekChart';
import {
  cellOf,
  HOURS,
  MONDAY_FIRST,
  slotOfCell,
  weekLayout,
} from './weekLayout';

const m = defineMessages({
  title: {id: 'week.title', defaultMessage: 'Typical week'},
  recorded: {id: 'week.recorded', defaultMessage: 'Recorded, not predicted'},
  showOnMap: {id: 'week.showOnMap', defaultMessage: 'Show {slot} on the map'},
});

export function WeekSection({area, width}: {area: Area; width: number}) {
  const intl = useIntl();
  const navigation = useNavigation();
  const {textScale} = useTheme();
  const {weekOf, nowSlot} = useCity();
  const selectArea = useSelectArea();
  const [cell, setCell] = useState(() =>
    cellOf(useMapView.getState().slot ?? nowSlot),
  );
  const layout = useMemo(
    () => weekLayout(intl, width, textScale),
    [intl, width, textScale],
  );

  const week = weekOf(area.id);
  const slot = slotOfCell(cell);
  const readout = `${slotText(intl, slot)} · ${recordedText(intl, week[slot], slot)}`;
  const title = intl.formatMessage(m.title);

  const lines = () =>
    MONDAY_FIRST.map(
      day =>
        `${weekdayName(intl, day, 'long')}: ${levelRuns(
          intl,
          week,
          HOURS.map(hour => slotOf(day, hour)),
        ).join(', ')}`,
    );

  function showOnMap() {
    mapViewActions.showSlot(slot);
    selectArea(area);
    navigation.dispatch(BACK_TO_MAP);
  }

  return (
    <ChartSection title={title} testID="week" lines={lines}>
      <Text variant="detail" tone="muted">
        {intl.formatMessage(m.recorded)}
      </Text>
      <ChartSurface
        testID="week-chart"
        label={title}
        value={cell}
        last={HOURS_IN_WEEK - 1}
        pageStep={6}
        upStep={-24}
        valueText={readout}
        valueAt={layout.cellAt}
        onChange={setCell}>
        <WeekChart layout={layout} week={week} readCell={cell} />
      </ChartSurface>
      <LevelLabel level={week[slot]?.level} text={readout} />
      <Button
        kind="secondary"
        icon="map-outline"
        label={intl.formatMessage(m.showOnMap, {slot: slotText(intl, slot)})}
        onPress={showOnMap}
      />
    </ChartSection>
  );
}
