import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { InterviewSheet } from './interview-sheet';
import { useScheduleInterview } from './queries';
import { useInterviewsTranslation } from './translations';

export function ScheduleInterviewButton({ applicationId }: { applicationId: string }): ReactNode {
  const t = useInterviewsTranslation();
  const scheduleInterview = useScheduleInterview(applicationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button icon={Video} label={t('schedule.action')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <InterviewSheet
          onSubmit={scheduleInterview.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
