import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Icon } from '../icon';
import { Row } from '../layout/flex';
import { ScrollAreaContext } from '../layout/scroll-area';
import { Text } from '../text';
import { CONTROL_HEIGHT, createThemedStyles, RADIUS, SPACE } from '../theme';

// react-hook-form requests the focus twice per submission.
const ANNOUNCEMENT_DEBOUNCE_MS = 300;

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** react-hook-form calls `focus` on the first invalid field after a failed submission. */
export interface FieldHandle {
  focus: () => void;
}

interface FieldFrameProps extends Partial<FieldLabelProps> {
  error?: string;
  /** Shown at the end of the label's line, where the keyboard does not cover it. */
  counter?: ReactNode;
  /** Moves the keyboard focus into the control, if it can take it. */
  onFocusRequest?: () => void;
  ref?: Ref<FieldHandle>;
  children: ReactNode;
}

/** Lays out label, control and error, and scrolls them into view when the form focuses the field. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  error,
  counter,
  onFocusRequest,
  ref,
  children,
}: FieldFrameProps): ReactNode {
  const t = useCommonTranslation();
  const scrollArea = use(ScrollAreaContext);
  const frame = useRef<View>(null);
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  // VoiceOver and TalkBack ignore the alert role. Only the first invalid field of a submission gets
  // a focus request, so several errors are not announced at once.
  useEffect(() => {
    if (focusRequestCount === 0 || error === undefined) return undefined;
    const message = label === undefined ? error : `${label}: ${error}`;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [focusRequestCount, label, error]);

  useImperativeHandle(ref, () => ({
    focus() {
      setFocusRequestCount((count) => count + 1);
      onFocusRequest?.();
      scrollArea?.revealView(frame.current);
    },
  }));

  return (
    <View
      ref={frame}
      collapsable={false}
      style={{ gap: SPACE.xs }}
      onFocus={() => scrollArea?.setFocusedView(frame.current)}
      onBlur={() => scrollArea?.setFocusedView(null)}
    >
      {label !== undefined && (
        <Row wrap style={{ columnGap: SPACE.sm }}>
          <Text variant="support" bold>
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="muted" style={{ flexShrink: 0 }}>
              {t('optional')}
            </Text>
          )}
          {counter}
        </Row>
      )}
      {children}
      {error !== undefined && (
        <Row role="alert" gap="xs">
          <Icon icon={CircleAlert} color="danger" size={16} />
          <Text variant="support" color="danger" fill>
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="support" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box that text inputs and pickers share. */
export function useFieldBoxStyle({
  hasError,
  isFocused,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.edge,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: CONTROL_HEIGHT,
  },
  // An inset shadow thickens the border without moving the text.
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
