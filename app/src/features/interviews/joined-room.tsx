import type { Application } from '@stylist/domain/applications/schema';
import type { Interview } from '@stylist/domain/interviews/schema';
import { useEffect, type ReactNode } from 'react';
import { useStore } from '../../core/store';
import { ColorSchemeContext } from '../../ui/theme';
import { CallEndedScreen } from './call-ended-screen';
import { CallScreen } from './call-screen';
import { useVideoRoom } from './use-video-room';

interface JoinedRoomProps {
  interview: Interview;
  application: Application;
  isClosed: boolean;
}

export function JoinedRoom({ interview, application, isClosed }: JoinedRoomProps): ReactNode {
  const { room, isAudioOnly, rejoinRoom } = useVideoRoom(interview.id);
  const { status, endReason } = useStore(room.state);

  // A call outlasts the room's closing time, but nobody can join a user who is alone by then.
  const isAloneInClosedRoom = isClosed && (status === 'waiting' || status === 'idle');
  useEffect(() => {
    if (isAloneInClosedRoom) room.leave();
  }, [isAloneInClosedRoom, room]);

  const reason = isAloneInClosedRoom ? 'room_closed' : endReason;
  if (reason) {
    return (
      <CallEndedScreen
        interview={interview}
        reason={reason}
        wasAudioOnly={isAudioOnly}
        onRejoin={rejoinRoom}
      />
    );
  }
  return (
    <ColorSchemeContext value="dark">
      <CallScreen
        interview={interview}
        application={application}
        room={room}
        isAudioOnly={isAudioOnly}
      />
    </ColorSchemeContext>
  );
}
