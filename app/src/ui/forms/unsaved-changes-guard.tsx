import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Button } from '../controls/button';
import { Sheet } from '../sheets/sheet';
import { Text } from '../text';

interface UnsavedChangesGuardProps {
  form: { formState: { isDirty: boolean; isSubmitting: boolean; isSubmitSuccessful: boolean } };
}

function preventUnload(event: Event): void {
  event.preventDefault();
}

/** Asks before the screen of an edited form is left. The form is expected to leave it on success. */
export function UnsavedChangesGuard({ form }: UnsavedChangesGuardProps): ReactNode {
  const t = useCommonTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const hasUnsavedChanges = isDirty && !isSubmitting && !isSubmitSuccessful;

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return undefined;
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedChanges]);

  if (!blockedAction) return null;
  const keepEditing = (): void => setBlockedAction(null);
  return (
    <Sheet
      title={t('unsaved.title')}
      onClose={keepEditing}
      footer={
        <>
          <Button
            variant="danger"
            label={t('unsaved.discard')}
            onPress={() => navigation.dispatch(blockedAction)}
          />
          <Button variant="text" label={t('unsaved.keepEditing')} onPress={keepEditing} />
        </>
      }
    >
      <Text>{t('unsaved.body')}</Text>
    </Sheet>
  );
}
