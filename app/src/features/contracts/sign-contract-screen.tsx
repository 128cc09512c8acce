import { SignatureInput, type Contract } from '@stylist/domain/contracts/schema';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { CheckboxField } from '../../ui/forms/checkbox-field';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { UnsavedChangesGuard } from '../../ui/forms/unsaved-changes-guard';
import { Card } from '../../ui/layout/card';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { ContractDetailsFields } from '../profiles/contract-details-fields';
import { useProfile, type CachedProfile } from '../profiles/queries';
import { ContractTermsSection } from './contract-terms-section';
import { useSignContract } from './queries';
import { toSignatureValues } from './signature-form';
import { useContractsTranslation } from './translations';

export function SignContractScreen({ contract }: { contract: Contract }): ReactNode {
  const t = useContractsTranslation();
  return (
    <QueryScreen title={t('sign.title')} subtitle={contract.salonName} query={useProfile()}>
      {(profile) => <SignatureForm contract={contract} profile={profile} />}
    </QueryScreen>
  );
}

interface SignatureFormProps {
  contract: Contract;
  profile: CachedProfile | null;
}

function SignatureForm({ contract, profile }: SignatureFormProps): ReactNode {
  const t = useContractsTranslation();
  const signContract = useSignContract(contract.id);
  const form = useSchemaForm({
    schema: SignatureInput,
    defaultValues: toSignatureValues(profile),
    // The refetched contract replaces this form with the signed record.
    onSubmit: (signature) =>
      signContract.mutateAsync(signature).then(() => showToast(t('sign.done'))),
  });
  const { control } = form;
  const legalName = useWatch({ control, name: 'details.legalName' }).trim();

  return (
    <FormProvider {...form}>
      <Screen
        title={t('sign.title')}
        subtitle={contract.salonName}
        offlineMessage={t('sign.offline')}
        footer={<SubmitButton form={form} label={t('sign.submit')} />}
      >
        <ContractTermsSection contract={contract} />
        <Section
          title={t('sign.details')}
          description={t(profile?.contractDetails ? 'sign.prefilledDetails' : 'sign.emptyDetails')}
        >
          <ContractDetailsFields name="details" />
          {contract.isFirstSignature ? (
            <Notice message={t('sign.firstSignatureNote')} />
          ) : (
            <CheckboxField
              control={control}
              name="saveDetails"
              label={t('sign.saveDetails')}
              hint={t('sign.saveDetailsHint')}
            />
          )}
        </Section>
        <Section title={t('signature')} description={t('sign.lockNote')}>
          <Card>
            <CheckboxField control={control} name="agreed" label={t('sign.agree')} />
            <TextField
              control={control}
              name="signedName"
              label={t('sign.signedName')}
              hint={legalName === '' ? undefined : t('sign.signedNameHint', { legalName })}
              autoComplete="off"
            />
          </Card>
        </Section>
      </Screen>
      <UnsavedChangesGuard form={form} />
    </FormProvider>
  );
}
