import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Section } from '../../ui/layout/section';
import { ContractDetailsFields } from './contract-details-fields';
import type { ProfileControl } from './profile-form';
import { useProfilesTranslation } from './translations';

/** The editor's contract details, which are optional until the first signature. */
export function ContractDetailsSection({ control }: { control: ProfileControl }): ReactNode {
  const t = useProfilesTranslation();
  const tCommon = useCommonTranslation();
  const {
    field: { value: state, onChange },
  } = useController({ control, name: 'contractDetailsState' });
  return (
    <Section title={t('details.title')} description={t('details.description')}>
      {state === 'unknown' && <Notice tone="neutral" message={tCommon('offline.action')} />}
      {state === 'absent' && (
        <Button icon={Plus} label={t('details.add')} onPress={() => onChange('entered')} />
      )}
      {state === 'entered' && (
        <>
          <ContractDetailsFields name="contractDetails" />
          <Button variant="text" label={t('details.remove')} onPress={() => onChange('absent')} />
        </>
      )}
    </Section>
  );
}
