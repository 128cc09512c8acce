import type { UploadedPhoto } from '@stylist/domain/files/schema';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import type { ApiMutation } from '../../core/query/use-api-mutation';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { ErrorNotice } from '../../ui/feedback/notice';
import { FieldFrame } from '../../ui/forms/field-frame';
import { Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Avatar } from '../files/avatar';
import type { ProfileControl } from './profile-form';
import { useProfilesTranslation } from './translations';

interface PhotoFieldProps {
  control: ProfileControl;
  upload: ApiMutation<void, UploadedPhoto | null>;
}

export function PhotoField({ control, upload }: PhotoFieldProps): ReactNode {
  const t = useProfilesTranslation();
  const tCommon = useCommonTranslation();
  const {
    field: { ref, value: photoUrl, onChange },
    fieldState,
  } = useController({ control, name: 'photoUrl' });
  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <Row gap="xs">
        <Avatar photoUrl={photoUrl} size={64} />
        <Row fill wrap>
          <Button
            variant="text"
            label={t(photoUrl ? 'photo.change' : 'photo.add')}
            isLoading={upload.isPending}
            requiresConnection
            onPress={() =>
              upload.mutate(undefined, { onSuccess: (photo) => onChange(photo?.url ?? photoUrl) })
            }
          />
          {photoUrl ? (
            <IconButton icon={Trash} label={t('photo.remove')} onPress={() => onChange(null)} />
          ) : (
            <Text variant="caption" color="muted" style={{ marginLeft: SPACE.md }}>
              {tCommon('optional')}
            </Text>
          )}
        </Row>
      </Row>
      <ErrorNotice error={upload.error} />
    </FieldFrame>
  );
}
