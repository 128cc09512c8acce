import { getRoomPhase } from '@stylist/domain/interviews/rules';
import type { Interview } from '@stylist/domain/interviews/schema';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { SPACE, TONES, useColors } from '../../ui/theme';
import { formatInterviewTime } from './format-interview';
import { useInterviewsTranslation } from './translations';

/** The time of an interview, at the bottom of a list card. Renders nothing once its room has closed. */
export function InterviewBanner({ interview }: { interview: Interview }): ReactNode {
  const t = useInterviewsTranslation();
  const language = useLanguage();
  const colors = useColors();
  const phase = getRoomPhase(interview, useNow());
  if (phase === 'closed') return null;

  const { foreground, background } = TONES[phase === 'open' ? 'good' : 'primary'];
  return (
    <Row gap="sm" padding="md" style={{ backgroundColor: colors[background] }}>
      <Icon icon={Video} color={foreground} size={18} />
      <Row fill justify="space-between" wrap style={{ columnGap: SPACE.md }}>
        <Text variant="support" color={foreground} bold>
          {formatInterviewTime(interview, language)}
        </Text>
        {phase === 'open' && (
          <Text variant="caption" color={foreground} bold>
            {t('roomOpen')}
          </Text>
        )}
      </Row>
    </Row>
  );
}
