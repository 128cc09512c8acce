import type { UploadedPhoto } from '@stylist/domain/files/schema';
import { MAX_SALON_PHOTOS } from '@stylist/domain/salons/schema';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ApiMutation } from '../../core/query/use-api-mutation';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { StatusBadge } from '../../ui/feedback/badge';
import { ErrorNotice } from '../../ui/feedback/notice';
import { FieldFrame } from '../../ui/forms/field-frame';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/flex';
import { Section } from '../../ui/layout/section';
import { SPACE } from '../../ui/theme';
import { SalonPhoto } from '../files/salon-photo';
import { useSalonFormTranslation } from './form-translations';
import type { SalonForm } from './salon-form';

const THUMBNAIL_HEIGHT = 104;

interface PhotosFieldProps {
  form: SalonForm;
  upload: ApiMutation<void, UploadedPhoto | null>;
}

export function PhotosField({ form, upload }: PhotosFieldProps): ReactNode {
  const t = useSalonFormTranslation();
  const {
    field: { ref, value: photoUrls, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'photos' });

  function appendPhoto(photo: UploadedPhoto | null): void {
    // The list is read again because it can be edited during the upload.
    if (photo) onChange([...form.getValues('photos'), photo.url]);
  }

  function renderThumbnail(photoUrl: string, index: number): ReactNode {
    const otherUrls = photoUrls.filter((url) => url !== photoUrl);
    const number = index + 1;
    return (
      <View key={photoUrl} style={styles.cell}>
        <Card flush>
          <SalonPhoto photoUrl={photoUrl} height={THUMBNAIL_HEIGHT} />
          <Row justify="space-between">
            {index === 0 ? (
              <Row fill style={styles.coverBadge}>
                <StatusBadge label={t('photos.cover')} tone="primary" />
              </Row>
            ) : (
              <IconButton
                icon={Star}
                label={t('photos.makeCover', { number })}
                onPress={() => onChange([photoUrl, ...otherUrls])}
              />
            )}
            <IconButton
              icon={Trash}
              label={t('photos.remove', { number })}
              onPress={() => onChange(otherUrls)}
            />
          </Row>
        </Card>
      </View>
    );
  }

  const isFull = photoUrls.length >= MAX_SALON_PHOTOS;
  return (
    <Section
      title={t('photos.title')}
      description={t(photoUrls.length > 1 ? 'photos.coverHint' : 'photos.description')}
    >
      <FieldFrame ref={ref} error={fieldState.error?.message}>
        <Row wrap align="flex-start" style={styles.grid}>
          {photoUrls.map(renderThumbnail)}
        </Row>
        <Button
          icon={ImagePlus}
          label={t('photos.add')}
          isLoading={upload.isPending}
          disabledReason={isFull ? t('photos.limit', { max: MAX_SALON_PHOTOS }) : undefined}
          requiresConnection
          onPress={() => upload.mutate(undefined, { onSuccess: appendPhoto })}
        />
        <ErrorNotice error={upload.error} />
      </FieldFrame>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACE.xs, marginTop: -SPACE.xs },
  cell: { padding: SPACE.xs, width: '50%' },
  coverBadge: { paddingLeft: SPACE.sm },
});
