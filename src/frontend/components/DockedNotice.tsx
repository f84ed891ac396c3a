import type {ComponentProps} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {MARGIN} from '../lib/theme';
import {Notice} from './Notice';

/** Below a page's scrolling content: always in sight, and it moves nothing under the finger. */
export function DockedNotice(props: ComponentProps<typeof Notice>) {
  return (
    <ScrollView
      tabIndex={0}
      style={styles.dock}
      contentContainerStyle={styles.content}>
      <Notice {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dock: {flexGrow: 0, flexShrink: 0, maxHeight: '40%'},
  content: {paddingHorizontal: MARGIN, paddingVertical: 8},
});
