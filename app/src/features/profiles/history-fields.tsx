import { MAX_HISTORY_ENTRIES } from '@stylist/domain/profiles/schema';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { FieldRow } from '../../ui/forms/field-row';
import { TextField } from '../../ui/forms/text-field';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/flex';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import type { ProfileControl } from './profile-form';
import { useProfilesTranslation } from './translations';

export function HistoryFields({ control }: { control: ProfileControl }): ReactNode {
  const t = useProfilesTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'history' });
  return (
    <Section title={t('history.title')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row>
            <Text bold fill>
              {t('history.entryTitle', { number: index + 1 })}
            </Text>
            <IconButton
              icon={Trash}
              label={t('history.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <TextField control={control} name={`history.${index}.place`} label={t('history.place')} />
          <TextField control={control} name={`history.${index}.role`} label={t('history.role')} />
          <FieldRow>
            <TextField
              control={control}
              name={`history.${index}.from`}
              label={t('history.from')}
              placeholder="YYYY/MM"
              keyboardType="numbers-and-punctuation"
            />
            <TextField
              control={control}
              name={`history.${index}.to`}
              label={t('history.to')}
              placeholder={t('history.present')}
              keyboardType="numbers-and-punctuation"
              isOptional
            />
          </FieldRow>
        </Card>
      ))}
      {fields.length < MAX_HISTORY_ENTRIES && (
        <Button
          icon={Plus}
          label={t('history.add')}
          onPress={() => append({ place: '', role: '', from: '', to: '' })}
        />
      )}
    </Section>
  );
}
