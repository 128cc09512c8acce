import { ACCOUNT_TYPE_NAMES } from '@stylist/domain/profiles/bank-account';
import { ACCOUNT_TYPES, type BankAccount } from '@stylist/domain/profiles/contract-details';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useLanguage } from '../../core/i18n/language';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { FieldFrame } from '../../ui/forms/field-frame';
import { usePickerBinding } from '../../ui/forms/select';
import { TextField } from '../../ui/forms/text-field';
import { BankSelect, BranchSelect } from '../directory/directory-selects';
import type { ContractDetailsValues } from './profile-form';
import { useProfilesTranslation } from './translations';

/** The property that holds the nested object: in a profile, a signature or billing details. */
type GroupName = 'contractDetails' | 'details' | 'bankAccount';

/** Edits the `BankAccount` at `name` in the form of the enclosing `FormProvider`. */
export function BankAccountFields({ name }: { name: GroupName }): ReactNode {
  const t = useProfilesTranslation();
  const language = useLanguage();
  const { control } = useFormContext<Record<GroupName, BankAccount>>();
  const bank = usePickerBinding({ control, name: `${name}.bankName` });
  const branch = usePickerBinding({ control, name: `${name}.branch` });
  const { field: accountType } = useController({ control, name: `${name}.accountType` });

  function changeBank(bankName: string): void {
    if (bankName !== bank.value) branch.onChange('');
    bank.onChange(bankName);
  }

  return (
    <>
      <BankSelect {...bank} label={t('details.bankName')} onChange={changeBank} />
      <BranchSelect {...branch} label={t('details.branch')} bankName={bank.value} />
      <FieldFrame label={t('details.accountType')}>
        <SegmentedControl
          label={t('details.accountType')}
          options={ACCOUNT_TYPES.map((value) => ({
            value,
            label: ACCOUNT_TYPE_NAMES[language][value],
          }))}
          value={accountType.value}
          onChange={accountType.onChange}
        />
      </FieldFrame>
      <TextField
        control={control}
        name={`${name}.accountNo`}
        label={t('details.accountNo')}
        inputMode="numeric"
        autoComplete="off"
      />
    </>
  );
}

/** Edits the `ContractDetailsValues` at `name` in the form of the enclosing `FormProvider`. */
export function ContractDetailsFields({ name }: { name: GroupName }): ReactNode {
  const t = useProfilesTranslation();
  const { control } = useFormContext<Record<GroupName, ContractDetailsValues>>();
  return (
    <>
      <TextField
        control={control}
        name={`${name}.legalName`}
        label={t('details.legalName')}
        autoComplete="name"
      />
      <TextField
        control={control}
        name={`${name}.address`}
        label={t('details.address')}
        autoComplete="street-address"
      />
      <BankAccountFields name={name} />
      <TextField
        control={control}
        name={`${name}.invoiceNo`}
        label={t('details.invoiceNo')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
