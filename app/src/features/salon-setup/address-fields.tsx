import type { ReactNode } from 'react';
import { FieldRow } from '../../ui/forms/field-row';
import { usePickerBinding } from '../../ui/forms/select';
import { TextField } from '../../ui/forms/text-field';
import { CitySelect, PrefectureSelect } from '../directory/directory-selects';
import { useSalonFormTranslation } from './form-translations';
import type { SalonForm } from './salon-form';

export function AddressFields({ form }: { form: SalonForm }): ReactNode {
  const t = useSalonFormTranslation();
  const { control } = form;
  const prefecture = usePickerBinding({ control, name: 'prefecture' });
  const city = usePickerBinding({ control, name: 'city' });

  function changePrefecture(value: string): void {
    if (value !== prefecture.value) city.onChange('');
    prefecture.onChange(value);
  }

  return (
    <>
      <FieldRow>
        <PrefectureSelect
          {...prefecture}
          label={t('prefecture')}
          placeholder={t('choose')}
          onChange={changePrefecture}
        />
        <CitySelect
          {...city}
          label={t('city')}
          placeholder={t('choose')}
          prefecture={prefecture.value}
        />
      </FieldRow>
      <TextField
        control={control}
        name="addressText"
        label={t('addressText')}
        autoComplete="street-address"
      />
    </>
  );
}
