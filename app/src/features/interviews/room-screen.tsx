import type { Application } from '@stylist/domain/applications/schema';
import { getRoomPhase } from '@stylist/domain/interviews/rules';
import type { Interview } from '@stylist/domain/interviews/schema';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { Button } from '../../ui/controls/button';
import { QueryScreen } from '../../ui/layout/query-screen';
import { useApplication } from '../applications/queries';
import { JoinedRoom } from './joined-room';
import { useInterview } from './queries';
import { RoomMessageScreen } from './room-message-screen';
import { useInterviewsTranslation } from './translations';

export function RoomScreen({ interviewId }: { interviewId: string }): ReactNode {
  const t = useInterviewsTranslation();
  return (
    <QueryScreen title={t('title')} query={useInterview(interviewId)}>
      {(interview) => <ApplicationLoader interview={interview} />}
    </QueryScreen>
  );
}

function ApplicationLoader({ interview }: { interview: Interview }): ReactNode {
  const t = useInterviewsTranslation();
  return (
    <QueryScreen title={t('title')} query={useApplication(interview.applicationId)}>
      {(application) => <Room interview={interview} application={application} />}
    </QueryScreen>
  );
}

interface RoomProps {
  interview: Interview;
  application: Application;
}

function Room({ interview, application }: RoomProps): ReactNode {
  const t = useInterviewsTranslation();
  const phase = getRoomPhase(interview, useNow());
  // A user who arrived early joins with a button, so that the camera never starts unexpectedly.
  const [hasJoined, setHasJoined] = useState(phase === 'open');
  if (hasJoined && phase === 'not_open') setHasJoined(false);

  if (interview.status === 'cancelled')
    return <RoomMessageScreen interview={interview} kind="cancelled" />;
  if (hasJoined) {
    return (
      <JoinedRoom interview={interview} application={application} isClosed={phase === 'closed'} />
    );
  }
  if (phase !== 'open') return <RoomMessageScreen interview={interview} kind={`room_${phase}`} />;
  return (
    <RoomMessageScreen
      interview={interview}
      kind="room_open"
      footer={
        <Button
          variant="filled"
          label={t('join')}
          requiresConnection
          onPress={() => setHasJoined(true)}
        />
      }
    />
  );
}
