import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Area} from '../../lib/area';
import {sharedMessages} from '../../wording/sharedMessages';
import {Chip} from '../Chip';
import {Icon} from '../Icon';
import {DirectionsSheet} from './DirectionsSheet';

type Props = {area: Area; onShare: () => void; children?: ReactNode};

/** What to do about a verdict: go there, or tell someone. The children come first. */
export function AreaActions({area, onShare, children}: Props) {
  const intl = useIntl();
  const [directing, setDirecting] = useState(false);

  return (
    <View style={styles.row}>
      {children}
      <Chip
        label={intl.formatMessage(sharedMessages.directions)}
        mark={<Icon name="navigate-outline" tone="accent" size={17} />}
        onPress={() => setDirecting(true)}
        style={styles.action}
      />
      <Chip
        label={intl.formatMessage(sharedMessages.share)}
        mark={<Icon name="share-outline" tone="accent" size={17} />}
        onPress={onShare}
        style={styles.action}
      />
      {directing && (
        <DirectionsSheet
          stops={[{nameKo: area.nameKo, ...area.centroid}]}
          onClose={() => setDirecting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  action: {flexGrow: 1, maxWidth: '100%'},
});
