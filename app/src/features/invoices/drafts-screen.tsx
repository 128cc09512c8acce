import type {
  Adjustment,
  DraftScope,
  InvoiceDraft,
  IssueInput,
} from '@stylist/domain/billing/invoice-schema';
import { adjustDraft } from '@stylist/domain/billing/rules';
import { formatMonth } from '@stylist/domain/text/format';
import type { YearMonth } from '@stylist/domain/time/jst';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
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
  /** `editedMonth` is another month whose adjustments have not been issued, if there is one. */
  onIssued?: (editedMonth: YearMonth | undefined) => void;
}

type AdjustmentsByHairdresserId = Record<string, Adjustment[]>;

/** Previews, adjusts and issues the drafts in `scope`. */
export function DraftsScreen({
  scope,
  children,
  emptyState,
  onIssued,
  ...headerProps
}: DraftsScreenProps): ReactNode {
  const t = useIssuingTranslation();
  const language = useLanguage();
  const draftsQuery = useInvoiceDrafts(scope);
  const detailsQuery = useBillingDetails();
  const issue = useIssueInvoices();
  // Keyed by month, so that switching months neither loses nor misplaces a line.
  const [edits, setEdits] = useState(new Map<YearMonth, AdjustmentsByHairdresserId>());
  const monthEdits = edits.get(scope.month);

  const drafts = (draftsQuery.data?.items ?? []).map((draft) =>
    adjustDraft(draft, monthEdits?.[draft.hairdresserId] ?? draft.previousAdjustments),
  );
  // Issuing removes only that month's edits, so the guard must stay active for the other months.
  const formState = {
    isDirty: edits.size > 0,
    isSubmitting: issue.isPending,
    isSubmitSuccessful: false,
  };

  function setAdjustments({ hairdresserId }: InvoiceDraft, adjustments: Adjustment[]): void {
    setEdits(new Map(edits).set(scope.month, { ...monthEdits, [hairdresserId]: adjustments }));
  }

  async function issueDrafts(input: IssueInput): Promise<void> {
    const { items } = await issue.mutateAsync(input);
    const remainingEdits = new Map(edits);
    remainingEdits.delete(input.month);
    setEdits(remainingEdits);

    const [editedMonth] = remainingEdits.keys();
    showToast(
      editedMonth
        ? t('issuedWithEditsLeft', { month: formatMonth(editedMonth, language) })
        : t('issued', { count: items.length }),
    );
    onIssued?.(editedMonth);
  }

  function renderDrafts(): ReactNode {
    if (drafts.length === 0) return emptyState;
    return drafts.map((draft) => (
      <DraftCard
        key={`${scope.month}:${draft.hairdresserId}`}
        draft={draft}
        month={scope.month}
        onChangeAdjustments={(adjustments) => setAdjustments(draft, adjustments)}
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
