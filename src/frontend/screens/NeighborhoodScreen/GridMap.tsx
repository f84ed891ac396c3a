import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {boundsOf, type LatLng} from '../../../core/geometry';
import {nearestTo} from '../../../core/hitTest';
import type {GridCell} from '../../../core/wire/crowds';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Adjustable} from '../../components/Adjustable';
import {cameraShowing} from '../../components/map/camera';
import {frameFor} from '../../components/map/frame';
import {buildScene} from '../../components/map/scene';
import {SceneMap} from '../../components/map/SceneMap';
import {Text} from '../../components/Text';
import {useTheme} from '../../contexts/ThemeContext';
import type {Area} from '../../lib/area';

const m = defineMessages({
  label: {
    id: 'grid.cells',
    defaultMessage: 'Grid cells, from the most residents to the fewest',
    description: 'Names the population grid for a screen reader',
  },
  hint: {id: 'grid.hint', defaultMessage: 'Tap a circle to see its figure.'},
  residents: {
    id: 'grid.residents',
    defaultMessage: '{count, plural, one {# resident} other {# residents}}',
  },
  masked: {
    id: 'grid.masked',
    defaultMessage: '3 residents or fewer',
    description: 'The city hides counts this small',
  },
  rank: {
    id: 'grid.rank',
    defaultMessage: 'No. {rank} of {total} cells in this neighborhood',
    description: 'A grid cell’s rank by its residents',
  },
});

/** From a cell's centre to its corner. */
const CELL_REACH_METRES = 180;
/** A little over half a cell. */
const MARGIN_DEGREES = 0.0015;

export function GridMap({
  area,
  cells,
  width,
}: {
  area: Area;
  cells: readonly GridCell[];
  width: number;
}) {
  const intl = useIntl();
  const {colors, dark} = useTheme();
  const [selectedId, setSelectedId] = useState<string>();

  const viewport = useMemo(
    () => ({
      width,
      height: Math.min(width, 360),
      covered: {top: 0, bottom: 0, left: 0},
    }),
    [width],
  );
  const target = useMemo(() => {
    const corners = cells.flatMap(({center: {lat, lng}}) =>
      [-MARGIN_DEGREES, MARGIN_DEGREES].map((margin): [number, number] => [
        lng + margin,
        lat + margin,
      ]),
    );
    const bounds = boundsOf({type: 'Polygon', coordinates: [corners]});
    return frameFor(cameraShowing(bounds, viewport, {share: 0.95}), viewport);
  }, [cells, viewport]);

  const ranked = [...cells].sort((a, b) => b.residents - a.residents);
  const selected = ranked.find(cell => cell.id === selectedId);
  const scene = buildScene({
    frame: target,
    selected: area,
    dark,
    cells,
    selectedCellId: selectedId,
  });

  function onTap(point: LatLng, metresPerDp: number) {
    const nearest = nearestTo(point, cells, cell => cell.center);
    setSelectedId(
      nearest && nearest.metres <= Math.max(CELL_REACH_METRES, 24 * metresPerDp)
        ? nearest.item.id
        : undefined,
    );
  }

  const figure =
    selected &&
    intl.formatMessage(selected.masked ? m.masked : m.residents, {
      count: selected.residents,
    });
  // Cells with the same figure share a rank.
  const rank =
    selected &&
    intl.formatMessage(m.rank, {
      rank: ranked.findIndex(cell => cell.residents === selected.residents) + 1,
      total: cells.length,
    });
  const hint = intl.formatMessage(m.hint);

  return (
    <>
      <Adjustable
        testID="grid-map"
        label={intl.formatMessage(m.label)}
        value={selected ? ranked.indexOf(selected) + 1 : 0}
        last={ranked.length}
        pageStep={10}
        valueText={selected ? `${figure}, ${rank}` : hint}
        onChange={place => setSelectedId(ranked[place - 1]?.id)}
        style={[
          styles.map,
          {height: viewport.height, backgroundColor: colors.mapOutside},
        ]}>
        <SceneMap
          scene={scene}
          viewport={viewport}
          target={target}
          onTap={onTap}
        />
      </Adjustable>
      <View testID="grid-readout">
        {figure && <Text variant="heading">{figure}</Text>}
        <Text variant="detail" tone="muted">
          {rank ?? hint}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({map: {borderRadius: 16, overflow: 'hidden'}});
