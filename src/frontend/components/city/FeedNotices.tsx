import {StyleSheet, View} from 'react-native';
import {useFeedWarning} from '../../hooks/useFeedWarning';
import {MARGIN} from '../../lib/theme';
import {Notice} from '../Notice';
import {SourceTag} from './SourceTag';

/** Heads a page of live levels: says when they are samples, or not current. */
export function FeedNotices() {
  const warning = useFeedWarning();
  return (
    <View style={styles.notes}>
      <SourceTag />
      {warning && <Notice text={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({notes: {gap: 8, paddingHorizontal: MARGIN}});
