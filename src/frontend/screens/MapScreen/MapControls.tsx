import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {IconButton} from '../../components/IconButton';
import {ModalSheet} from '../../components/ModalSheet';
import {useTheme} from '../../contexts/ThemeContext';
import {TARGET} from '../../lib/theme';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {Legend} from './Legend';
import {ScaleBar} from './ScaleBar';
import {useGoToUser} from './useGoToUser';
import {TOOL_MARGIN, type ToolLayout} from './useToolLayout';

const m = defineMessages({
  legend: {
    id: 'map.legend',
    defaultMessage: 'Legend',
    description: 'The key to the map’s colours',
  },
  locate: {
    id: 'map.locate',
    defaultMessage: 'Go to my position',
    description: 'A button that moves the map to where the user is',
  },
  wholeCity: {
    id: 'map.wholeCity',
    defaultMessage: 'Show all of Seoul',
    description: 'A button that zooms the map out to the whole city',
  },
  zoomIn: {id: 'map.zoomIn', defaultMessage: 'Zoom in'},
  zoomOut: {id: 'map.zoomOut', defaultMessage: 'Zoom out'},
});

type Props = {
  layout: ToolLayout;
  metresPerDp: number;
  onZoom: (factor: number) => void;
};

function LegendBox({folded}: {folded: boolean}) {
  const title = useIntl().formatMessage(m.legend);
  const {colors} = useTheme();
  const [open, setOpen] = useState(false);
  if (!folded) {
    return (
      <View
        style={[
          styles.legend,
          {backgroundColor: colors.surface, borderColor: colors.border},
        ]}>
        <Legend />
      </View>
    );
  }
  return (
    <>
      <IconButton
        floating
        icon="information"
        label={title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ModalSheet title={title} onClose={() => setOpen(false)}>
          <Legend />
        </ModalSheet>
      )}
    </>
  );
}

/** Its place is kept while it is hidden, so that no name has to move for it. */
function WholeCityButton() {
  const intl = useIntl();
  const showsCity = useMapView(view => view.focus?.kind === 'city');
  if (showsCity) return <View style={styles.keptPlace} />;
  return (
    <IconButton
      floating
      icon="scan-outline"
      label={intl.formatMessage(m.wholeCity)}
      onPress={() => mapViewActions.look({kind: 'city'})}
    />
  );
}

export function MapControls({layout, metresPerDp, onZoom}: Props) {
  const intl = useIntl();
  const goToUser = useGoToUser();

  return (
    <View style={[styles.corners, layout.covered]}>
      {layout.scaleBar && <ScaleBar metresPerDp={metresPerDp} />}
      {layout.shown && (
        <>
          <View onLayout={layout.measureLegend} style={styles.shrinking}>
            <LegendBox folded={layout.legendFolded} />
          </View>
          <View
            onLayout={layout.measureButtons}
            style={[styles.buttons, layout.buttonsInRow && styles.inRow]}>
            <WholeCityButton />
            {layout.zoomButtons && (
              <>
                <IconButton
                  floating
                  icon="add"
                  label={intl.formatMessage(m.zoomIn)}
                  onPress={() => onZoom(2)}
                />
                <IconButton
                  floating
                  icon="remove"
                  label={intl.formatMessage(m.zoomOut)}
                  onPress={() => onZoom(1 / 2)}
                />
              </>
            )}
            <IconButton
              floating
              icon="locate"
              tone="accent"
              label={intl.formatMessage(m.locate)}
              onPress={goToUser}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corners: {
    position: 'absolute',
    right: 0,
    margin: TOOL_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  shrinking: {flexShrink: 1},
  legend: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 15,
    borderWidth: 1,
  },
  buttons: {gap: 8, pointerEvents: 'box-none'},
  inRow: {flexDirection: 'row'},
  keptPlace: {width: TARGET, height: TARGET, pointerEvents: 'none'},
});
