import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { MonthSwitcher } from '../../ui/dates/month-switcher';
import { useMonthParam } from '../../ui/dates/use-month-param';
import { EmptyState } from '../../ui/feedback/empty-state';
import { DraftsScreen } from './drafts-screen';
import { useIssuingTranslation } from './issuing-translations';

export function IssueScreen(): ReactNode {
  const t = useIssuingTranslation();
  const selection = useMonthParam('lastFinished');
  return (
    <DraftsScreen
      title={t('title')}
      scope={{ month: selection.month }}
      emptyState={<EmptyState icon={CircleCheck} title={t('empty.title')} body={t('empty.body')} />}
      onIssued={(editedMonth) =>
        editedMonth ? selection.onChange(editedMonth) : router.dismissTo('/invoices')
      }
    >
      <MonthSwitcher {...selection} />
    </DraftsScreen>
  );
}
