import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {freshLevel} from '../../../core/freshness';
import {isCalm} from '../../../core/levels';
import {nearestCalmArea} from '../../../core/suggestions';
import {defineMessages} from '../../../core/wording/defineMessages';
import {useCity} from '../../contexts/CityContext';
import {shownLevelsAt, type ShownHour} from '../../hooks/shownLevels';
import {useSelectArea} from '../../hooks/useSelectArea';
import type {Area} from '../../lib/area';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {distanceText} from '../../wording/distanceWords';
import {AreaChip} from './AreaChip';

const m = defineMessages({
  alsoHere: {
    id: 'card.alsoHere',
    defaultMessage: 'Also here',
    description: 'Under the name of another area that covers the tapped point',
  },
  calmer: {
    id: 'card.calmer',
    defaultMessage: 'Calmer nearby',
    description:
      'Under the name of the nearest calm area; its distance follows',
  },
});

/** The card's last row: where to go instead of a busy area, and what else lies at the tapped point. */
export function OtherAreas({area, hour}: {area: Area; hour: ShownHour | null}) {
  const intl = useIntl();
  const city = useCity();
  const selectArea = useSelectArea();
  const ids = useMapView(view => view.idsAtPoint);
  const {areas, areasById, readings, nowSlot} = city;
  const onNow = hour === null;

  const calmer = useMemo(() => {
    const levelOf = ({id}: Area) => freshLevel(readings.get(id));
    const level = levelOf(area);
    return onNow && level && !isCalm(level)
      ? nearestCalmArea(area, areas, levelOf, nowSlot)
      : undefined;
  }, [area, areas, readings, nowSlot, onNow]);

  const shown = shownLevelsAt(city, hour?.rowSlot ?? null);
  const others = ids.flatMap(id =>
    id === area.id ? [] : (areasById.get(id) ?? []),
  );
  if (!calmer && others.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}>
      {calmer && (
        <AreaChip
          area={calmer.area}
          level={calmer.level}
          caption={`${intl.formatMessage(m.calmer)} · ${distanceText(intl, calmer.km)}`}
          onPress={selectArea}
        />
      )}
      {others.map(other => (
        <AreaChip
          key={other.id}
          area={other}
          level={freshLevel(shown(other.id))}
          caption={intl.formatMessage(m.alsoHere)}
          onPress={() => mapViewActions.select(other.id, ids)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {gap: 6, paddingHorizontal: 12, paddingBottom: 2},
});
