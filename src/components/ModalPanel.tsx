import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_HEADER_FONT_SCALE, RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { FixedBar, FontScaleLimitContext } from './FixedBar';
import { IconButton } from './IconButton';
import { defineStyles } from './theme';
import { ToastHost } from './ToastHost';
import { useIsShortLandscape, useIsShortWindow, useLayoutSize } from './useLayoutSize';

const ANIMATION_MS = 140;

export interface ModalPanelProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called after the closing animation. iOS cannot present another modal or a picker before then. */
  onHidden?: () => void;
  /** `content` fits and scrolls its children. `list` is full height, for children that scroll themselves. */
  variant?: 'content' | 'list';
  /** Buttons that stay in view under the children, or scroll with them in a short window. */
  footer?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on wider screens. */
export function ModalPanel({
  title,
  isOpen,
  onClose,
  onHidden,
  variant = 'content',
  footer,
  children,
}: ModalPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isShortLandscape = useIsShortLandscape();
  const isSheet = useLayoutSize() === 'phone' || isShortLandscape;
  const isFooterScrolled = useIsShortWindow() && variant === 'content';
  // On iOS, onModalHide fires before the view controller is dismissed, which dismisses a picker opened then.
  const hiddenEventProps = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };
  // A menu that opens from a `FixedBar` is not part of that bar.
  const content = <FontScaleLimitContext value={undefined}>{children}</FontScaleLimitContext>;
  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      onBackButtonPress={onClose}
      {...hiddenEventProps}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      // The default backdrop is an unnamed control, and would be the first to take focus.
      customBackdrop={
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
      }
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          isSheet ? styles.sheetFrame : styles.dialogFrame,
          { marginTop: insets.top + (isShortLandscape ? SPACE.sm : SPACE.section) },
        ]}
      >
        <View
          style={[
            styles.panel,
            isSheet
              ? { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }
              : styles.dialog,
            variant === 'list' && styles.fullHeight,
          ]}
        >
          {isSheet && <View style={styles.handle} />}
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {variant === 'list' ? (
            <View style={styles.list}>{content}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {content}
              {isFooterScrolled && footer}
            </ScrollView>
          )}
          {!!footer && !isFooterScrolled && <FixedBar style={styles.footer}>{footer}</FixedBar>}
        </View>
      </KeyboardAvoidingView>
      {isOpen && <ToastHost edge="top" />}
    </Modal>
  );
}

const useStyles = defineStyles((palette) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  frame: { flex: 1, pointerEvents: 'box-none' },
  sheetFrame: { justifyContent: 'flex-end' },
  dialogFrame: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACE.section },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  dialog: { width: 480, maxHeight: 720, paddingVertical: SPACE.sm, borderRadius: RADIUS.sheet },
  fullHeight: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  title: { flex: 1 },
  list: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
}));
