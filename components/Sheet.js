import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useRegisterSheet } from '../context/OpenSheetsContext';
import useAndroidBack from '../hooks/useAndroidBack';
import { colors, maxFontScales, radius, spacing } from '../styles';
import IconButton from './IconButton';
import Text from './Text';

const TALL_SNAP_POINTS = ['94%'];

/**
 * A modal bottom sheet that fits its scrollable content. `tall` fixes its height, for search
 * results. `scroll={false}` implies `tall`, for a BottomSheetFlatList, as in ListSheet.
 * Children render in a portal: they mount on open and see only the app-level contexts.
 */
export default function Sheet({ visible, ...sheetProps }) {
  return visible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ title, subtitle, onClose, scroll = true, tall = !scroll, children }) {
  const modalRef = useRef(null);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();

  useEffect(() => {
    // The keyboard of the screen below would cover the sheet.
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal.present();
    // Unmounting alone leaves the sheet in its portal if the open animation has not started.
    return () => modal.dismiss();
  }, []);
  useRegisterSheet();
  useAndroidBack(onClose);

  // onDismiss also fires after the exit animation of an unmounted sheet, when the ref is null.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  const content = (
    <>
      <MaxFontScaleContext value={scroll ? maxFontScales.content : maxFontScales.pinned}>
        <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
      </MaxFontScaleContext>
      {children}
    </>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      // The default groups the whole sheet into one element for screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL_SNAP_POINTS : undefined}
      maxDynamicContentSize={windowHeight - insets.top - spacing.xl}
      topInset={insets.top}
      keyboardBehavior={tall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {scroll ? (
        <BottomSheetScrollView
          role="dialog"
          aria-modal
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={StyleSheet.flatten([
            styles.content,
            { paddingBottom: insets.bottom + spacing.gutter },
          ])}
        >
          {content}
        </BottomSheetScrollView>
      ) : (
        <View
          role="dialog"
          aria-modal
          style={[styles.content, styles.fill, { paddingBottom: insets.bottom }]}
        >
          {content}
        </View>
      )}
    </BottomSheetModal>
  );
}

function SheetHeader({ title, subtitle, onClose }) {
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={() => onClose()} />
      </View>
      {subtitle ? (
        <Text variant="small" muted>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

// VoiceOver ignores the siblings of a modal view, and the navigator is a sibling of this one.
function ModalContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop({ style, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  handleIndicator: {
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1, paddingTop: 9, paddingBottom: spacing.xs },
});
