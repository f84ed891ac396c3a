import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ModalSheet} from '../../components/ModalSheet';
import {useTheme} from '../../contexts/ThemeContext';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {defineMessages} from '../../wording/defineMessages';
import {Legend} from './Legend';
import {useGoToUser} from './useGoToUser';

const m = defineMessages({
  legend: {id: 'map.legend', defaultMessage: 'Legend'},
  locate: {id: 'map.locate', defaultMessage: 'Go to my position'},
  wholeCity: {id: 'map.wholeCity', defaultMessage: 'Show all of Seoul'},
});

export function MapTools({legendFolded}: {legendFolded: boolean}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const goToUser = useGoToUser();
  const showsCity = useMapView(view => view.focus?.kind === 'city');
  const [legendOpen, setLegendOpen] = useState(false);
  const legendTitle = intl.formatMessage(m.legend);

  return (
    <View style={styles.row}>
      {legendFolded ? (
        <IconButton
          floating
          icon="information"
          label={legendTitle}
          onPress={() => setLegendOpen(true)}
        />
      ) : (
        <View
          style={[
            styles.legend,
            {backgroundColor: colors.surface, borderColor: colors.border},
          ]}>
          <Legend />
        </View>
      )}
      <View style={[styles.buttons, legendFolded && styles.sideBySide]}>
        {!showsCity && (
          <IconButton
            floating
            icon="scan-outline"
            label={intl.formatMessage(m.wholeCity)}
            onPress={() => mapViewActions.look({kind: 'city'})}
          />
        )}
        <IconButton
          floating
          icon="locate"
          tone="accent"
          label={intl.formatMessage(m.locate)}
          onPress={goToUser}
        />
      </View>
      {legendOpen && (
        <ModalSheet title={legendTitle} onClose={() => setLegendOpen(false)}>
          <Legend />
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    paddingLeft: 8,
    paddingRight: 10,
    paddingBottom: 6,
    pointerEvents: 'box-none',
  },
  legend: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 15,
    borderWidth: 1,
  },
  buttons: {gap: 8},
  sideBySide: {flexDirection: 'row'},
});
