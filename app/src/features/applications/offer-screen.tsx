import type { Application } from '@stylist/domain/applications/schema';
import { canTransition } from '@stylist/domain/applications/status';
import { OfferInput } from '@stylist/domain/contracts/schema';
import { CONTRACT_TERMS_MAX_LENGTH } from '@stylist/domain/salons/schema';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { UnsavedChangesGuard } from '../../ui/forms/unsaved-changes-guard';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { goBack } from '../../ui/layout/screen-header';
import { hasFinePointer } from '../../ui/pointer';
import { useIsWideLayout } from '../../ui/theme';
import { useOfferContract } from '../contracts/queries';
import { useSalon } from '../salons/queries';
import { useApplication } from './queries';
import { useApplicationsTranslation } from './translations';

// On a touch screen, a taller field would not fit between the header and the keyboard.
const TERMS_HEIGHT_RATIOS = { touch: 0.36, desktop: 0.62 };

export function OfferScreen({ applicationId }: { applicationId: string }): ReactNode {
  const t = useApplicationsTranslation();
  return (
    <QueryScreen title={t('offer.title')} query={useApplication(applicationId)}>
      {(application) => <SalonTermsLoader application={application} />}
    </QueryScreen>
  );
}

function SalonTermsLoader({ application }: { application: Application }): ReactNode {
  const t = useApplicationsTranslation();
  return (
    <QueryScreen title={t('offer.title')} query={useSalon(application.salonId)}>
      {({ contractTerms }) =>
        // Only the salon's staff receive `contractTerms`.
        contractTerms === null ? (
          <Redirect href={`/applications/${application.id}`} />
        ) : (
          <OfferForm application={application} salonTerms={contractTerms} />
        )
      }
    </QueryScreen>
  );
}

interface OfferFormProps {
  application: Application;
  salonTerms: string;
}

function OfferForm({ application, salonTerms }: OfferFormProps): ReactNode {
  const t = useApplicationsTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const isDesktop = useIsWideLayout() && hasFinePointer();
  const offerContract = useOfferContract(application.id);
  const form = useSchemaForm({
    schema: OfferInput,
    defaultValues: { terms: salonTerms },
    async onSubmit(offer) {
      await offerContract.mutateAsync(offer);
      showToast(t('offer.done'));
      goBack();
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const name = application.resumeSnapshot?.name ?? t('applicants.deletedName');

  function getDisabledReason(): string | undefined {
    // This form's own offer changes the status before the screen closes.
    if (isSubmitting || isSubmitSuccessful) return undefined;
    if (canTransition(application.status, 'offered')) return undefined;
    return t(application.stage === 'closed' ? 'offer.closed' : 'offer.alreadyOffered');
  }

  return (
    <Screen
      title={t('offer.title')}
      subtitle={t('offer.recipient', { name })}
      footer={
        <SubmitButton form={form} label={t('offer.submit')} disabledReason={getDisabledReason()} />
      }
    >
      <Notice message={t('offer.note')} />
      <TextField
        control={form.control}
        name="terms"
        label={t('offer.terms')}
        multiline
        characterLimit={CONTRACT_TERMS_MAX_LENGTH}
        style={{ height: windowHeight * TERMS_HEIGHT_RATIOS[isDesktop ? 'desktop' : 'touch'] }}
      />
      {isDirty && (
        <Button
          variant="text"
          label={t('offer.restoreTerms')}
          onPress={() =>
            form.setValue('terms', salonTerms, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
