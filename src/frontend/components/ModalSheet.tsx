import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useCallback, useEffect, useRef, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../contexts/ThemeContext';
import {useBackPress} from '../hooks/useBackPress';
import {useFocusOnOpen} from '../hooks/useFocusOnOpen';
import {sharedMessages} from '../lib/sharedMessages';
import {MARGIN, PAGE_WIDTH} from '../lib/theme';
import {IconButton} from './IconButton';
import {SheetGround} from './SheetGround';
import {Heading} from './Text';

type Props = {title: string; onClose: () => void; children: ReactNode};

/** Open for as long as it is mounted, and sized to its content. */
export function ModalSheet({title, onClose, children}: Props) {
  const sheet = useRef<BottomSheetModal>(null);
  const mounted = useRef(false);
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();

  useEffect(() => {
    mounted.current = true;
    sheet.current?.present();
    return () => void (mounted.current = false);
  }, []);
  useBackPress(true, onClose);

  const backdrop = useCallback(
    () => (
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => sheet.current?.dismiss()}
        style={styles.backdrop}
      />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + MARGIN}
      handleComponent={null}
      backdropComponent={backdrop}
      backgroundComponent={SheetGround}
      style={{marginHorizontal: Math.max(0, (width - PAGE_WIDTH) / 2)}}
      // After unmounting the sheet still slides away, and must not close the next one.
      onDismiss={() => mounted.current && onClose()}>
      <BottomSheetScrollView>
        <Dialog title={title} onClose={onClose}>
          {children}
        </Dialog>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Dialog({title, onClose, children}: Props) {
  const intl = useIntl();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const dialog = useFocusOnOpen();
  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      style={[
        styles.dialog,
        {
          paddingBottom: insets.bottom + MARGIN,
          backgroundColor: colors.surface,
        },
      ]}>
      <View style={styles.header}>
        <Heading style={styles.title}>{title}</Heading>
        <IconButton
          icon="close"
          label={intl.formatMessage(sharedMessages.close)}
          onPress={onClose}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.5)'},
  dialog: {
    gap: 10,
    paddingHorizontal: MARGIN,
    paddingTop: 10,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    outlineWidth: 0,
  },
  header: {flexDirection: 'row', alignItems: 'center', marginRight: -12},
  title: {flex: 1},
});
