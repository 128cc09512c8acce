import type { Interview } from '@stylist/domain/interviews/schema';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { showToast } from '../../ui/feedback/toast';
import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Text } from '../../ui/text';
import { formatInterviewTime } from './format-interview';
import { InterviewSheet } from './interview-sheet';
import { JoinInterviewButton } from './join-interview-button';
import { useCancelInterview, useMoveInterview } from './queries';
import { useInterviewsTranslation } from './translations';

/** A scheduled interview, with the actions that staff have on it. */
export function InterviewCard({ interview }: { interview: Interview }): ReactNode {
  const t = useInterviewsTranslation();
  const time = formatInterviewTime(interview, useLanguage());
  const moveInterview = useMoveInterview(interview.id);
  const cancelInterview = useCancelInterview(interview.id);
  const [openSheet, setOpenSheet] = useState<'move' | 'cancel' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card>
      <Column>
        <Text variant="support" color="muted">
          {t('title')}
        </Text>
        <Text variant="heading">{time}</Text>
      </Column>
      <JoinInterviewButton interview={interview} />
      <ButtonRow>
        <Button variant="text" label={t('move.action')} onPress={() => setOpenSheet('move')} />
        <Button variant="text" label={t('cancel.action')} onPress={() => setOpenSheet('cancel')} />
      </ButtonRow>
      {openSheet === 'move' && (
        <InterviewSheet
          interview={interview}
          onSubmit={moveInterview.mutateAsync}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancel' && (
        <ConfirmSheet
          title={t('cancel.title')}
          message={t('cancel.message', { time })}
          confirmLabel={t('cancel.action')}
          onConfirm={() => cancelInterview.mutateAsync().then(() => showToast(t('cancel.done')))}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
