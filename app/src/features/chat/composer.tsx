import { MESSAGE_MAX_LENGTH, MessageText } from '@stylist/domain/chat/schema';
import { countCharacters } from '@stylist/domain/text/normalize';
import { createValidator } from '@stylist/domain/validation/validate';
import { randomUUID } from 'expo-crypto';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';
import { useIsOnline } from '../../core/query/use-is-online';
import { useUserScope } from '../../core/session/user-scope';
import { IconButton } from '../../ui/controls/icon-button';
import { FieldFrame } from '../../ui/forms/field-frame';
import { Row } from '../../ui/layout/flex';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACE, TEXT_STYLES, useColors } from '../../ui/theme';
import { usePushPermission } from '../notifications/use-push-permission';
import { useOutbox } from './chat-provider';
import { GrowingInput } from './growing-input';
import { useChatTranslation } from './translations';

const MAX_INPUT_HEIGHT = 140;

const validateText = createValidator(MessageText);

export function Composer({ threadId }: { threadId: string }): ReactNode {
  // A change of its text attributes resets the native input, so it is remounted with the draft.
  const textAttributes = `${useColors().ink} ${useWindowDimensions().fontScale}`;
  return <DraftEditor key={textAttributes} threadId={threadId} />;
}

/** The input is uncontrolled, because setting its value interrupts Japanese composition on iOS. */
function DraftEditor({ threadId }: { threadId: string }): ReactNode {
  const t = useChatTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const outbox = useOutbox();
  const { requestPermissionOnce } = usePushPermission();
  const { storage } = useUserScope();
  const input = useRef<TextInput>(null);
  const draftKey = `draft:${threadId}`;
  const [initialDraft] = useState(() => storage.getString(draftKey) ?? '');
  const [draft, setDraft] = useState(initialDraft);
  const validation = validateText(draft);

  function saveDraft(text: string): void {
    setDraft(text);
    if (text === '') storage.remove(draftKey);
    else storage.set(draftKey, text);
  }

  function sendDraft(): void {
    if (!isOnline || !validation.isValid) return;
    void outbox.sendMessage({ id: randomUUID(), threadId, text: validation.value });
    saveDraft('');
    input.current?.clear();
    input.current?.focus();
    requestPermissionOnce();
  }

  function describeError(): string | undefined {
    if (validation.isValid || validation.errors[0]?.code === 'required') return undefined;
    const excessCount = countCharacters(draft.trim()) - MESSAGE_MAX_LENGTH;
    return excessCount > 0 ? t('composer.tooLong', { count: excessCount }) : t('composer.invalid');
  }

  return (
    <FieldFrame error={describeError()}>
      <Row gap="sm" align="flex-end">
        <GrowingInput
          ref={input}
          aria-label={t('composer.label')}
          aria-disabled={!isOnline}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.muted}
          defaultValue={initialDraft}
          readOnly={!isOnline}
          maxFontSizeMultiplier={2}
          style={styles.input}
          onChangeText={saveDraft}
          onSubmitEditing={sendDraft}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('composer.send')}
          tone={isOnline && validation.isValid ? 'primary' : undefined}
          disabled={!isOnline || !validation.isValid}
          onPress={sendDraft}
        />
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    backgroundColor: colors.sunken,
    borderRadius: MIN_TOUCH_SIZE / 2,
    color: colors.ink,
    flex: 1,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    maxHeight: MAX_INPUT_HEIGHT,
    minHeight: MIN_TOUCH_SIZE,
    outlineColor: colors.primary,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
}));
