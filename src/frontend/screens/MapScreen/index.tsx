import {useIsFocused, type RouteProp} from '@react-navigation/native';
import {useDeferredValue, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useBackPress} from '../../hooks/useBackPress';
import {useSize} from '../../hooks/useSize';
import {useUserPosition} from '../../hooks/useUserPosition';
import type {TabParams} from '../../navigation/routes';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {tabMessages} from '../../wording/sharedMessages';
import {CrowdMap} from './CrowdMap';
import {FirstLoad} from './FirstLoad';
import {MapBanners} from './MapBanners';
import {MapHeader} from './MapHeader';
import {NeighborhoodCard} from './NeighborhoodCard';
import {sheetLayout} from './sheetLayout';
import {SuggestionStrip} from './SuggestionStrip';
import {TimeSlider} from './TimeSlider';
import {useMapAddress} from './useMapAddress';

function stopPlayingOnTouch() {
  mapViewActions.stopPlaying();
  return false;
}

function goBackOneStep() {
  if (useMapView.getState().slot === null) mapViewActions.deselect();
  else mapViewActions.returnToNow();
}

export function MapScreen({route}: {route: RouteProp<TabParams, 'Map'>}) {
  const intl = useIntl();
  const {colors, textScale} = useTheme();
  const {areas, areasById} = useCity();
  const {position} = useUserPosition();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const selected =
    areasById.get(useMapView(view => view.selectedId) ?? '') ?? null;
  const typical = useMapView(view => view.slot !== null);
  const [map, measureMap] = useSize();
  const [header, measureHeader] = useSize();
  const [sheets, measureSheets] = useSize();

  // On a first visit the map is coloured before the sheets are built.
  const hasSheets = useDeferredValue(areas.length > 0);

  useMapAddress(route.params);
  useBackPress(useIsFocused() && (typical || selected !== null), goBackOneStep);

  const layout = sheetLayout({
    windowHeight: window.height,
    map,
    headerHeight: header.height,
    textScale,
    topInset: insets.top,
    cardOpen: selected !== null,
  });
  const {columnWidth} = layout;

  const viewport = useMemo(
    () => ({
      ...map,
      covered: columnWidth
        ? {top: header.height, bottom: 0, left: columnWidth}
        : {top: header.height, bottom: sheets.height, left: 0},
    }),
    [map, header.height, sheets.height, columnWidth],
  );

  return (
    <View
      role="main"
      aria-label={intl.formatMessage(tabMessages.Map)}
      style={styles.screen}>
      <View
        testID="map"
        onLayout={measureMap}
        onStartShouldSetResponderCapture={stopPlayingOnTouch}
        style={[styles.map, {backgroundColor: colors.mapOutside}]}>
        {map.width > 0 && (
          <CrowdMap user={position} viewport={viewport} selected={selected} />
        )}
        <View
          onLayout={measureHeader}
          style={[styles.passThrough, {marginLeft: columnWidth}]}>
          <MapHeader />
          <MapBanners short={layout.cramped} cardOpen={selected !== null} />
        </View>
        {areas.length === 0 && <FirstLoad />}
        {hasSheets && (
          <View
            onLayout={measureSheets}
            style={[
              styles.sheets,
              columnWidth > 0 && [styles.column, {width: columnWidth}],
            ]}>
            {layout.strip && (
              <SuggestionStrip
                form={layout.strip}
                maxHeight={layout.stripMaxHeight}
              />
            )}
            {selected && (
              <NeighborhoodCard
                area={selected}
                maxHeight={layout.cardMaxHeight}
                maxScale={layout.verdictMaxScale}
              />
            )}
          </View>
        )}
      </View>
      <TimeSlider selectedId={selected?.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  map: {flex: 1, justifyContent: 'space-between', overflow: 'hidden'},
  passThrough: {pointerEvents: 'box-none'},
  sheets: {
    gap: 6,
    paddingHorizontal: 8,
    paddingBottom: 6,
    pointerEvents: 'box-none',
  },
  column: {position: 'absolute', bottom: 0, left: 0},
});
