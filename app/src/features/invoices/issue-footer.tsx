import type {
  BillingDetails,
  DraftScope,
  IssueInput,
} from '@stylist/domain/billing/invoice-schema';
import { getDueDate, type AdjustedDraft } from '@stylist/domain/billing/rules';
import { formatFullDate, formatMonth, formatYen } from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import { useState, type ReactNode } from 'react';
import { getProblem } from '../../core/api/errors';
import { useNow } from '../../core/clock/use-now';
import { useFieldErrorTranslation } from '../../core/i18n/field-error-translations';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { AmountRow } from './amounts-summary';
import { useIssuingTranslation } from './issuing-translations';

interface IssueFooterProps {
  scope: DraftScope;
  drafts: AdjustedDraft[];
  billingDetails: BillingDetails | null;
  issueError: unknown;
  onIssue: (input: IssueInput) => Promise<unknown>;
}

export function IssueFooter({
  scope,
  drafts,
  billingDetails,
  issueError,
  onIssue,
}: IssueFooterProps): ReactNode {
  const t = useIssuingTranslation();
  const tFieldError = useFieldErrorTranslation();
  const language = useLanguage();
  const today = getJstDate(useNow());
  const [isConfirming, setIsConfirming] = useState(false);

  const totalYen = drafts.reduce((sum, draft) => sum + draft.totalYen, 0);
  const adjustments = drafts.flatMap((draft) =>
    draft.adjustments.map((adjustment) => ({ ...adjustment, hairdresserId: draft.hairdresserId })),
  );
  const negativeDraft = drafts.find((draft) => draft.totalYen < 0);
  const negativeReason =
    negativeDraft && t('draft.negativeTotal', { name: negativeDraft.recipient.legalName });
  // Only the server can tell that the PDF font lacks a character of a description.
  const fieldError = getProblem(issueError)?.errors?.[0];

  return (
    <>
      {drafts.length > 1 && <AmountRow label={t('total')} amountYen={totalYen} isBold />}
      <Button
        variant="filled"
        label={scope.hairdresserId ? t('correction.submit') : t('submit', { count: drafts.length })}
        disabledReason={billingDetails ? negativeReason : t('details.required')}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && billingDetails && (
        <ConfirmSheet
          variant="filled"
          title={t('confirm.title', { month: formatMonth(scope.month, language) })}
          message={t('confirm.message', {
            total: formatYen(totalYen),
            dueDate: formatFullDate(getDueDate(today, billingDetails.dueDay), language),
          })}
          confirmLabel={t('confirm.submit')}
          onConfirm={() => onIssue({ ...scope, adjustments, expectedTotalYen: totalYen })}
          onClose={() => setIsConfirming(false)}
        >
          {fieldError && (
            <Notice tone="danger" message={tFieldError(fieldError.code, { replace: fieldError })} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
