import {memo, useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Heading, Text} from '../../components/Text';
import {useTheme} from '../../contexts/ThemeContext';
import {useSelectArea} from '../../hooks/useSelectArea';
import {TARGET} from '../../lib/theme';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {AreaChip} from './AreaChip';
import {DockedSheet} from './DockedSheet';
import {SLIM_STRIP_SCALE, type StripForm} from './sheetLayout';
import {useSuggestions} from './useSuggestions';

const m = defineMessages({
  label: {id: 'strip.label', defaultMessage: 'Suggestions'},
});

export function SuggestionStrip({
  form,
  maxHeight,
}: {
  form: StripForm;
  maxHeight?: number;
}) {
  const intl = useIntl();
  const {textScale} = useTheme();
  const {width} = useWindowDimensions();
  return (
    <DockedSheet
      label={intl.formatMessage(m.label)}
      testID="suggestion-strip"
      contentKey={`${form} ${textScale} ${width}`}
      maxHeight={maxHeight}>
      <Suggestions form={form} />
    </DockedSheet>
  );
}

const Suggestions = memo(function Suggestions({form}: {form: StripForm}) {
  const compare = useSelectArea(mapViewActions.compare);
  const {title, suggestions, emptyText} = useSuggestions();
  const selectedId = useMapView(view => view.selectedId);
  const scroller = useRef<ScrollView>(null);
  const slim = form === 'slim';
  const maxScale = slim ? SLIM_STRIP_SCALE : undefined;

  const listed = suggestions.map(({area}) => area.id).join();
  useEffect(() => {
    scroller.current?.scrollTo({x: 0, animated: false});
  }, [listed]);

  // Keyed by place: a step rewords the chips, which is cheaper than making new ones.
  const chips = suggestions.map((suggestion, place) => (
    <AreaChip
      key={place}
      {...suggestion}
      current={suggestion.area.id === selectedId}
      maxScale={maxScale}
      onPress={compare}
      style={form === 'list' && styles.cell}
    />
  ));

  return (
    <View style={slim ? styles.slim : styles.titled}>
      <Heading
        variant={slim ? 'caption' : 'tag'}
        tone="muted"
        maxScale={slim ? 1 : 1.5}
        style={slim ? styles.titleBeside : styles.inset}>
        {title}
      </Heading>
      {emptyText ? (
        <View style={[styles.inset, styles.empty]}>
          <Text variant="detail" maxScale={maxScale}>
            {emptyText}
          </Text>
        </View>
      ) : form === 'list' ? (
        <View style={[styles.chips, styles.wrapped]}>{chips}</View>
      ) : (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.chips, slim && styles.afterTitle]}>
          {chips}
        </ScrollView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  titled: {paddingTop: 8, paddingBottom: 6, gap: 2},
  slim: {flexDirection: 'row', alignItems: 'center', paddingVertical: 3},
  inset: {paddingHorizontal: 14},
  titleBeside: {maxWidth: 112, paddingLeft: 14, paddingRight: 6, flexShrink: 0},
  empty: {flexShrink: 1, minHeight: TARGET, justifyContent: 'center'},
  chips: {columnGap: 6, paddingHorizontal: 10},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 2},
  cell: {flexGrow: 1, flexBasis: '45%'},
  afterTitle: {paddingLeft: 0},
});
