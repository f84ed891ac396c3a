import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStore, useStore, type StoreApi} from 'zustand';
import {useTheme} from '../contexts/ThemeContext';
import {useBackPress} from '../hooks/useBackPress';
import {useFocusOnOpen} from '../hooks/useFocusOnOpen';
import {pauseTaps, useTapPause} from '../hooks/useTapPause';
import {MARGIN, PAGE_WIDTH} from '../lib/theme';
import {sharedMessages} from '../wording/sharedMessages';
import {IconButton} from './IconButton';
import {SheetGround} from './SheetGround';
import {Heading} from './Text';

type Props = {title: string; onClose: () => void; children: ReactNode};

type SheetProps = Props & {
  contentKey?: unknown;
  /** The top of the child to bring into sight. */
  scrollTo?: number;
};

/** After unmounting, a sheet still slides away in its portal. By then it must do nothing. */
type Openness = StoreApi<boolean>;

/**
 * Open for as long as it is mounted, and sized to its content. Nothing takes a tap
 * while it opens or closes, or just after its size or `contentKey` has changed.
 */
export function ModalSheet({
  title,
  contentKey,
  scrollTo,
  onClose,
  children,
}: SheetProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const [openness] = useState(() => createStore<boolean>(() => true));
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const [risen, setRisen] = useState(false);
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();

  useEffect(() => {
    const modal = sheet.current;
    openness.setState(true);
    modal?.present();
    return () => {
      openness.setState(false);
      // Left to itself, one that is unmounted before it has begun to rise stays for good.
      modal?.dismiss();
    };
  }, [openness]);
  // The library holds the content still until the sheet is up.
  useEffect(() => {
    if (risen && scrollTo) scroller.current?.scrollTo({y: scrollTo});
  }, [risen, scrollTo]);
  useBackPress(true, onClose);
  useCloseWithPage(onClose);
  useTapPause(contentKey, 'everywhere');

  const backdrop = useCallback(
    () => (
      <Backdrop openness={openness} onPress={() => sheet.current?.dismiss()} />
    ),
    [openness],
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
      onChange={index => setRisen(index === 0)}
      onDismiss={() => openness.getState() && onClose()}>
      <Dialog
        openness={openness}
        title={title}
        onClose={onClose}
        scroller={scroller}>
        {children}
      </Dialog>
    </BottomSheetModal>
  );
}

/** A sheet is drawn above every page, so it would stay over one that an alert opens. */
function useCloseWithPage(onClose: () => void) {
  const page = use(NavigationContext);
  const close = useEffectEvent(onClose);
  useEffect(() => page?.addListener('blur', () => close()), [page]);
}

function Backdrop({
  openness,
  onPress,
}: {
  openness: Openness;
  onPress: () => void;
}) {
  return (
    useStore(openness) && (
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onPress}
        style={styles.backdrop}
      />
    )
  );
}

function Dialog({
  openness,
  title,
  onClose,
  children,
  scroller,
}: Props & {openness: Openness; scroller: Ref<BottomSheetScrollViewMethods>}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const open = useStore(openness);
  const dialog = useFocusOnOpen();
  const ground = {backgroundColor: colors.surface};
  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal={open}
      aria-hidden={!open}
      aria-label={title}
      tabIndex={-1}
      style={[styles.dialog, !open && styles.closing, ground]}>
      <BottomSheetScrollView ref={scroller} stickyHeaderIndices={[0]}>
        <View style={ground}>
          <View style={styles.header}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton
              icon="close"
              label={intl.formatMessage(sharedMessages.close)}
              onPress={onClose}
            />
          </View>
        </View>
        <View
          onLayout={() => pauseTaps('everywhere')}
          style={[styles.body, {paddingBottom: insets.bottom + MARGIN}]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.5)'},
  dialog: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    outlineWidth: 0,
  },
  closing: {pointerEvents: 'none'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: MARGIN,
    paddingRight: MARGIN - 12,
    paddingVertical: 10,
  },
  body: {gap: 10, paddingHorizontal: MARGIN},
  title: {flex: 1},
});
