import { CONTRACT_TERMS_MAX_LENGTH, RULES_MAX_LENGTH } from '@stylist/domain/salons/schema';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Notice } from '../../ui/feedback/notice';
import { TextField } from '../../ui/forms/text-field';
import { Section } from '../../ui/layout/section';
import { useSalonFormTranslation } from './form-translations';
import type { SalonForm } from './salon-form';
import { isSampleTerms } from './sample-terms';

export function TermsFields({ form: { control } }: { form: SalonForm }): ReactNode {
  const t = useSalonFormTranslation();
  const isSample = isSampleTerms(useWatch({ control, name: 'contractTerms' }));
  return (
    <Section title={t('terms.title')}>
      <TextField
        control={control}
        name="rules"
        label={t('terms.rules')}
        placeholder={t('terms.rulesPlaceholder')}
        isOptional
        multiline
        characterLimit={RULES_MAX_LENGTH}
      />
      <TextField
        control={control}
        name="contractTerms"
        label={t('terms.contractTerms')}
        hint={t('terms.contractTermsHint')}
        multiline
        characterLimit={CONTRACT_TERMS_MAX_LENGTH}
        style={styles.contractTerms}
      />
      {isSample && <Notice tone="warn" message={t('terms.sampleNotice')} />}
    </Section>
  );
}

const styles = StyleSheet.create({ contractTerms: { height: 240 } });
