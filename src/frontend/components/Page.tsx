import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../contexts/ThemeContext';
import {useTapPause} from '../hooks/useTapPause';
import {MARGIN, PAGE_WIDTH, TARGET} from '../lib/theme';
import {sharedMessages} from '../wording/sharedMessages';
import {IconButton} from './IconButton';
import {Heading} from './Text';

type Props = {
  /** Text, or a control that takes the title's place. */
  title?: ReactNode;
  /** A page of the stack: it has a back button and reaches the screen's foot. */
  stacked?: boolean;
  headerAction?: ReactNode;
  /** Docked below the scrolling content. */
  actions?: ReactNode;
  children: ReactNode;
};

export function Page({title, stacked, headerAction, actions, children}: Props) {
  const intl = useIntl();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  useTapPause();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, {backgroundColor: colors.background}]}>
      <View
        role="main"
        style={[
          styles.column,
          {paddingTop: insets.top, paddingBottom: stacked ? insets.bottom : 0},
        ]}>
        <View style={[styles.header, stacked && styles.stackedHeader]}>
          {stacked && (
            <IconButton
              icon="chevron-back"
              label={intl.formatMessage(sharedMessages.back)}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Heading level={1} variant={stacked ? 'heading' : 'headline'}>
                {title}
              </Heading>
            ) : (
              title
            )}
          </View>
          {headerAction}
        </View>
        <View style={styles.page}>{children}</View>
        {actions && (
          <View style={[styles.actions, {borderColor: colors.border}]}>
            {actions}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  column: {flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET + 12,
    paddingLeft: MARGIN,
    paddingRight: 12,
    paddingVertical: 6,
  },
  stackedHeader: {paddingLeft: 4},
  title: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
