import { BillingDetailsInput, type BillingDetails } from '@stylist/domain/billing/invoice-schema';
import { END_OF_MONTH } from '@stylist/domain/billing/rules';
import { formatBankAccount } from '@stylist/domain/profiles/bank-account';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { Notice } from '../../ui/feedback/notice';
import { FormSkeleton } from '../../ui/feedback/skeleton';
import { showToast } from '../../ui/feedback/toast';
import { Select, usePickerBinding } from '../../ui/forms/select';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { UnsavedChangesGuard } from '../../ui/forms/unsaved-changes-guard';
import { Card } from '../../ui/layout/card';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { goBack } from '../../ui/layout/screen-header';
import { LabeledValue, Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { BankAccountFields } from '../profiles/contract-details-fields';
import { useIssuingTranslation } from './issuing-translations';
import { useBillingDetails, useSaveBillingDetails } from './queries';

const DUE_DAYS = Array.from({ length: END_OF_MONTH }, (_day, index) => END_OF_MONTH - index);

const BLANK_DETAILS: BillingDetails = {
  legalName: '',
  registrationNo: null,
  bankAccount: { bankName: '', branch: '', accountType: 'ordinary', accountNo: '' },
  accountHolder: '',
  dueDay: END_OF_MONTH,
};

export function BillingDetailsScreen(): ReactNode {
  const t = useIssuingTranslation();
  const { isOwner } = useCurrentUser();
  return (
    <QueryScreen title={t('details.title')} query={useBillingDetails()} skeleton={<FormSkeleton />}>
      {(details) =>
        isOwner ? (
          <DetailsEditor details={details ?? BLANK_DETAILS} />
        ) : (
          <DetailsView details={details} />
        )
      }
    </QueryScreen>
  );
}

function useDueDayFormatter(): (day: number) => string {
  const t = useIssuingTranslation();
  return (day) =>
    day === END_OF_MONTH ? t('details.endOfMonth') : t('details.dayOfMonth', { day });
}

function DetailsView({ details }: { details: BillingDetails | null }): ReactNode {
  const t = useIssuingTranslation();
  const language = useLanguage();
  const formatDueDay = useDueDayFormatter();
  return (
    <Screen title={t('details.title')}>
      <Notice message={t('details.ownerOnly')} />
      {details && (
        <Card>
          <LabeledValue label={t('details.legalName')} value={details.legalName} />
          <LabeledValue label={t('details.registrationNo')} value={details.registrationNo ?? '—'} />
          <LabeledValue label={t('details.dueDay')} value={formatDueDay(details.dueDay)} />
          <LabeledValue
            label={t('details.bankAccount')}
            value={formatBankAccount(details.bankAccount, language)}
          />
          <LabeledValue label={t('details.accountHolder')} value={details.accountHolder || '—'} />
        </Card>
      )}
    </Screen>
  );
}

function DetailsEditor({ details }: { details: BillingDetails }): ReactNode {
  const t = useIssuingTranslation();
  const tCommon = useCommonTranslation();
  const formatDueDay = useDueDayFormatter();
  const save = useSaveBillingDetails();
  const form = useSchemaForm({
    schema: BillingDetailsInput,
    defaultValues: {
      ...details,
      registrationNo: details.registrationNo ?? '',
      dueDay: String(details.dueDay),
    },
    async onSubmit(input) {
      await save.mutateAsync(input);
      showToast(tCommon('saved'));
      goBack();
    },
  });
  const { control } = form;
  const dueDay = usePickerBinding({ control, name: 'dueDay' });

  return (
    <FormProvider {...form}>
      <Screen
        title={t('details.title')}
        footer={<SubmitButton form={form} label={tCommon('save')} />}
      >
        <TextField
          control={control}
          name="legalName"
          label={t('details.legalName')}
          hint={t('details.legalNameHint')}
          autoComplete="organization"
        />
        <TextField
          control={control}
          name="registrationNo"
          label={t('details.registrationNo')}
          hint={t('details.registrationNoHint')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Select
          {...dueDay}
          label={t('details.dueDay')}
          hint={t('details.dueDayHint')}
          options={DUE_DAYS.map((day) => ({ value: String(day), label: formatDueDay(day) }))}
        />
        <Section title={t('details.bankAccount')}>
          <BankAccountFields name="bankAccount" />
          <TextField
            control={control}
            name="accountHolder"
            label={t('details.accountHolder')}
            placeholder={t('details.accountHolderPlaceholder')}
            isOptional
            autoComplete="off"
          />
        </Section>
        <Text variant="support" color="muted">
          {t('details.appliesToNew')}
        </Text>
      </Screen>
      <UnsavedChangesGuard form={form} />
    </FormProvider>
  );
}
