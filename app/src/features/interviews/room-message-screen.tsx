import type { Interview } from '@stylist/domain/interviews/schema';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { formatInterviewTime, formatRoomOpeningTime } from './format-interview';
import { useRoomTranslation } from './room-translations';
import { useInterviewsTranslation } from './translations';

const ICONS = {
  room_not_open: Clock,
  room_open: Video,
  room_closed: CircleCheck,
  room_occupied: Users,
  cancelled: CalendarX,
  replaced: MonitorSmartphone,
  permission_denied: VideoOff,
  device_unavailable: VideoOff,
  join_failed: CloudAlert,
};

interface RoomMessageScreenProps {
  interview: Interview;
  kind: keyof typeof ICONS;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The room while the user is not in a call. */
export function RoomMessageScreen({
  interview,
  kind,
  footer,
  children,
}: RoomMessageScreenProps): ReactNode {
  const t = useRoomTranslation();
  const tInterviews = useInterviewsTranslation();
  const language = useLanguage();
  const time = formatRoomOpeningTime(interview, language);
  return (
    <Screen
      title={tInterviews('title')}
      subtitle={formatInterviewTime(interview, language)}
      footer={footer}
    >
      <EmptyState
        icon={ICONS[kind]}
        title={t(`messages.${kind}.title`)}
        body={t(`messages.${kind}.body`, { time })}
      />
      {children}
    </Screen>
  );
}
