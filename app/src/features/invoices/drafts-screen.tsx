import type {
  Adjustment,
  DraftScope,
  InvoiceDraft,
  IssueInput,
} from '@stylist/domain/billing/invoice-schema';
import { adjustDraft } from '@stylist/domain/billing/rules';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { NextStepCard } from '../../ui/feedback/next-step-card';
import { QueryView } from '../../ui/feedback/query-view';
import { showToast } from '../../ui/feedback/toast';
import { UnsavedChangesGuard } from '../../ui/forms/unsaved-changes-guard';
import { Screen } from '../../ui/layout/screen';
import type { ScreenHeaderProps } from '../../ui/layout/screen-header';
import { DraftCard } from './draft-card';
import { IssueFooter } from './issue-footer';
import { useIssuingTranslation } from './issuing-translations';
import { useInvoiceDrafts, useIssueInvoices, useBillingDetails } from './queries';

interface DraftsScreenProps extends ScreenHeaderProps {
  scope: DraftScope;
  /** Shown above the drafts. */
  children: ReactNode;
  emptyState: ReactNode;
  onIssued?: () => void;
}

/** Previews, adjusts and issues the drafts in `scope`. */
export function DraftsScreen({
  scope,
  children,
  emptyState,
  onIssued,
  ...headerProps
}: DraftsScreenProps): ReactNode {
  const t = useIssuingTranslation();
  const draftsQuery = useInvoiceDrafts(scope);
  const detailsQuery = useBillingDetails();
  const issue = useIssueInvoices();
  // The key includes the month, so that switching months neither loses nor misplaces a line.
  const [edits, setEdits] = useState<Record<string, Adjustment[]>>({});
  const getEditKey = (draft: InvoiceDraft): string => `${scope.month}:${draft.hairdresserId}`;

  const drafts = (draftsQuery.data?.items ?? []).map((draft) =>
    adjustDraft(draft, edits[getEditKey(draft)] ?? draft.previousAdjustments),
  );
  const formState = {
    isDirty: Object.keys(edits).length > 0,
    isSubmitting: issue.isPending,
    isSubmitSuccessful: issue.isSuccess,
  };

  async function issueDrafts(input: IssueInput): Promise<void> {
    const { items } = await issue.mutateAsync(input);
    showToast(t('issued', { count: items.length }));
    onIssued?.();
  }

  function renderDrafts(): ReactNode {
    if (drafts.length === 0) return emptyState;
    return drafts.map((draft) => (
      <DraftCard
        key={getEditKey(draft)}
        draft={draft}
        month={scope.month}
        onChangeAdjustments={(adjustments) =>
          setEdits({ ...edits, [getEditKey(draft)]: adjustments })
        }
      />
    ));
  }

  return (
    <>
      <Screen
        {...headerProps}
        onRefresh={draftsQuery.refetch}
        footer={
          drafts.length > 0 &&
          detailsQuery.data !== undefined && (
            <IssueFooter
              scope={scope}
              drafts={drafts}
              billingDetails={detailsQuery.data}
              issueError={issue.error}
              onIssue={issueDrafts}
            />
          )
        }
      >
        {children}
        <QueryView query={detailsQuery}>
          {(details) => (
            <>
              {details === null && (
                <NextStepCard
                  icon={Landmark}
                  title={t('details.promptTitle')}
                  body={t('details.promptBody')}
                  onPress={() => router.push('/salon/billing')}
                />
              )}
              <QueryView query={draftsQuery}>{renderDrafts}</QueryView>
            </>
          )}
        </QueryView>
      </Screen>
      <UnsavedChangesGuard form={{ formState }} />
    </>
  );
}
