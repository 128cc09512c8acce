import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { readData } from '../../core/api/create-api';
import { useRuntime } from '../../core/runtime';
import { useUserScope } from '../../core/session/user-scope';
import type { JoinOptions, VideoRoom } from '../../core/video/video-room';

interface JoinedRoom extends JoinOptions {
  room: VideoRoom;
  rejoinRoom: (options: JoinOptions) => void;
}

/** Stays in the room while the screen has focus, so the camera never runs behind another screen. */
export function useVideoRoom(interviewId: string): JoinedRoom {
  const { api, services } = useRuntime();
  const { socket } = useUserScope();
  const [joinOptions, setJoinOptions] = useState<JoinOptions>({ isAudioOnly: false });
  const room = useMemo(() => {
    const params = { path: { id: interviewId } };
    return services.video.createRoom({
      socket,
      fetchGrant: () => readData(api.POST('/interviews/{id}/token', { params })),
    });
  }, [api, services, socket, interviewId]);

  useFocusEffect(
    useCallback(() => {
      room.join(joinOptions);
      return room.leave;
    }, [room, joinOptions]),
  );
  return { ...joinOptions, room, rejoinRoom: setJoinOptions };
}
