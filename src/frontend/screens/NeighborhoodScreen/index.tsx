import {useNavigation, type RouteProp} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Button} from '../../components/Button';
import {AreaActions} from '../../components/city/AreaActions';
import {AwaitingAreas} from '../../components/city/AwaitingAreas';
import {FeedNotices} from '../../components/city/FeedNotices';
import {ReadingDetails} from '../../components/city/ReadingDetails';
import {StarButton} from '../../components/city/StarButton';
import {VerdictPanel} from '../../components/city/VerdictPanel';
import {Page} from '../../components/Page';
import {PageMessage} from '../../components/PageMessage';
import {Heading, Text} from '../../components/Text';
import {ToggleRow} from '../../components/ToggleRow';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useShareArea} from '../../hooks/useShareArea';
import {useVerdict} from '../../hooks/useVerdict';
import type {Area} from '../../lib/area';
import {MARGIN, PAGE_WIDTH} from '../../lib/theme';
import {BACK_TO_MAP, type StackParams} from '../../navigation/routes';
import {nameOf, subtitleOf} from '../../wording/placeNames';
import {sharedMessages} from '../../wording/sharedMessages';
import {PopulationGrid} from './PopulationGrid';
import {ReportCounts} from './ReportCounts';
import {ReportSheet} from './ReportSheet';
import {TypicalCharts} from './TypicalCharts';

const m = defineMessages({
  unknown: {
    id: 'place.unknown',
    defaultMessage: 'This neighborhood is not on the city’s list.',
  },
  report: {id: 'place.report', defaultMessage: 'Report crowd level'},
  reportShort: {
    id: 'place.reportShort',
    defaultMessage: 'Report',
    description: 'A verb: tell us how crowded it is',
  },
  grid: {id: 'place.grid', defaultMessage: 'Population grid'},
});

export function NeighborhoodScreen({
  route,
}: {
  route: RouteProp<StackParams, 'Neighborhood'>;
}) {
  const intl = useIntl();
  const navigation = useNavigation();
  const {areas, areasById} = useCity();
  const area = areasById.get(route.params.id);
  if (area) return <NeighborhoodPage key={area.id} area={area} />;
  return (
    <Page stacked>
      {areas.length === 0 ? (
        <AwaitingAreas />
      ) : (
        <PageMessage
          icon="help-circle-outline"
          text={intl.formatMessage(m.unknown)}
          action={{
            label: intl.formatMessage(sharedMessages.openMap),
            onPress: () => navigation.dispatch(BACK_TO_MAP),
          }}
        />
      )}
    </Page>
  );
}

function NeighborhoodPage({area}: {area: Area}) {
  const intl = useIntl();
  const {textScale} = useTheme();
  const {verdict} = useVerdict(area);
  const {shareVerdict} = useShareArea(area);
  const width = Math.min(PAGE_WIDTH, useWindowDimensions().width) - 2 * MARGIN;
  const scroller = useRef<ScrollView>(null);
  // The page follows the grid as it opens and loads, until the user touches it again.
  const revealingGrid = useRef(false);
  const [gridShown, setGridShown] = useState(false);
  const [reporting, setReporting] = useState(false);
  const name = nameOf(intl, area);
  // Large text scrolls with the page, where a fixed header would fill the screen.
  const large = textScale > 1.3;

  return (
    <Page
      stacked
      title={large ? null : name}
      actions={
        <>
          <StarButton labelled areaId={area.id} />
          <Button
            label={intl.formatMessage(large ? m.reportShort : m.report)}
            onPress={() => setReporting(true)}
            style={styles.report}
          />
        </>
      }>
      <ScrollView
        ref={scroller}
        onTouchStart={() => (revealingGrid.current = false)}>
        <View style={styles.name}>
          {large && (
            <Heading level={1} variant="heading">
              {name}
            </Heading>
          )}
          <Text variant="detail" tone="muted">
            {subtitleOf(intl, area)}
          </Text>
        </View>
        <FeedNotices />
        <View style={styles.sections}>
          <View style={styles.verdict}>
            <VerdictPanel area={area} rank="page" />
            <ReadingDetails areaId={area.id} />
            <AreaActions area={area} onShare={shareVerdict} />
          </View>
          <TypicalCharts area={area} verdict={verdict} width={width} />
          <ReportCounts areaId={area.id} />
          <View>
            <ToggleRow
              strong
              label={intl.formatMessage(m.grid)}
              on={gridShown}
              onChange={on => {
                revealingGrid.current = on;
                setGridShown(on);
              }}
            />
            {gridShown && (
              <PopulationGrid
                area={area}
                width={width}
                onAppear={() =>
                  revealingGrid.current && scroller.current?.scrollToEnd()
                }
              />
            )}
          </View>
        </View>
      </ScrollView>
      {reporting && (
        <ReportSheet area={area} onClose={() => setReporting(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  name: {paddingHorizontal: MARGIN, paddingBottom: 8},
  sections: {
    gap: 20,
    paddingHorizontal: MARGIN,
    paddingTop: 12,
    paddingBottom: MARGIN,
  },
  verdict: {gap: 8, marginBottom: -6},
  report: {flexGrow: 1},
});
