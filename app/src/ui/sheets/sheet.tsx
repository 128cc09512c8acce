import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { IconButton } from '../controls/icon-button';
import { Column, Row } from '../layout/flex';
import { KeyboardInsetView } from '../layout/keyboard';
import { ScrollArea } from '../layout/scroll-area';
import { MAX_FONT_SCALE, MaxFontScaleContext, PinnedTextScope, Text } from '../text';
import { createThemedStyles, RADIUS, SPACE, useIsWideLayout } from '../theme';
import { useModalAccessibility } from './use-modal-accessibility';

const MAX_SHEET_WIDTH = 520;
const MAX_LIST_HEIGHT = 720;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Gives the sheet its full height and no scroll view, for children that scroll by themselves. */
  isList?: boolean;
  /** Ignores taps outside the sheet, which would discard what was typed into it. */
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet, or a centered dialog in a wide layout. It is open while it is mounted. iOS
 * presents one modal per parent, so a sheet that opens from a sheet must be rendered inside it.
 */
export function Sheet({
  title,
  onClose,
  isList,
  hasUnsavedInput,
  footer,
  children,
}: SheetProps): ReactNode {
  const t = useCommonTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const accessibilityProps = useModalAccessibility();
  return (
    <Modal
      {...accessibilityProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardInsetView
        bottomInset={isWide ? 0 : insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top + SPACE.xl }, isWide && styles.centered]}
      >
        <View
          style={[
            styles.sheet,
            isList && styles.list,
            isWide ? styles.dialog : { paddingBottom: insets.bottom },
          ]}
        >
          <Row align="flex-start" style={styles.header}>
            <PinnedTextScope>
              <Text variant="heading" role="heading" aria-level={2} fill style={styles.title}>
                {title}
              </Text>
            </PinnedTextScope>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          {/* A sheet that opens from a header or footer must not inherit its font scale limit. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            {isList ? children : <ScrollArea style={styles.scrollArea}>{children}</ScrollArea>}
          </MaxFontScaleContext>
          {Boolean(footer) && (
            <Column gap="sm" style={styles.footer}>
              <PinnedTextScope>{footer}</PinnedTextScope>
            </Column>
          )}
        </View>
        {/* The backdrop is last, because a browser focuses the first element of a modal. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={hasUnsavedInput}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardInsetView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    flex: 1,
    justifyContent: 'flex-end',
  },
  centered: { justifyContent: 'center' },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    flexShrink: 1,
    maxWidth: MAX_SHEET_WIDTH,
    overflow: 'hidden',
    width: '100%',
    zIndex: 1,
  },
  list: { height: MAX_LIST_HEIGHT },
  dialog: { borderRadius: RADIUS.sheet, marginBottom: SPACE.xl },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: SPACE.sm },
  title: { paddingVertical: SPACE.sm },
  scrollArea: { flexGrow: 0 },
  footer: {
    borderTopColor: colors.line,
    borderTopWidth: 1,
    padding: SPACE.lg,
    paddingTop: SPACE.md,
  },
}));
