import type { Application } from '@stylist/domain/applications/schema';
import { formatArea } from '@stylist/domain/salons/address';
import { formatDate } from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { Avatar } from '../files/avatar';
import { SalonPhoto } from '../files/salon-photo';
import { InterviewBanner } from '../interviews/interview-banner';
import { ApplicationStatusBadge } from './application-status-badge';
import { useApplicationsTranslation } from './translations';

const THUMBNAIL_SIZE = 76;

interface ApplicationCardProps {
  application: Application;
  highlighted: boolean;
  onPress: () => void;
}

/** An item of the hairdresser's list. */
export function ApplicationCard({ application, ...cardProps }: ApplicationCardProps): ReactNode {
  const t = useApplicationsTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { salon } = application;
  return (
    <Card {...cardProps} flush>
      <Row gap="md" padding="md">
        <View style={styles.thumbnail}>
          <SalonPhoto photoUrl={salon.photos[0]} height={THUMBNAIL_SIZE} />
        </View>
        <CardSummary
          application={application}
          title={salon.name}
          description={formatArea(salon, language)}
        />
      </Row>
      {application.interview && <InterviewBanner interview={application.interview} />}
      {application.status === 'offered' && (
        <Row gap="sm" padding="md" style={styles.prompt}>
          <Icon icon={PenLine} color="warn" size={18} />
          <Text variant="support" color="warn" bold fill>
            {t('list.signPrompt')}
          </Text>
          <Icon icon={ChevronRight} color="warn" size={18} />
        </Row>
      )}
    </Card>
  );
}

/** An item of the staff's list. */
export function ApplicantCard({ application, ...cardProps }: ApplicationCardProps): ReactNode {
  const t = useApplicationsTranslation();
  const resume = application.resumeSnapshot;
  return (
    <Card {...cardProps} flush>
      <Row gap="md" padding="md">
        <Avatar photoUrl={resume?.photoUrl ?? null} size={60} />
        <CardSummary
          application={application}
          title={resume?.name ?? t('applicants.deletedName')}
          description={resume && t('applicants.experience', { count: resume.yearsExperience })}
        />
      </Row>
      {application.interview && <InterviewBanner interview={application.interview} />}
    </Card>
  );
}

export function ApplicationCardSkeleton(): ReactNode {
  return <CardSkeleton lineCount={3} thumbnailSize={THUMBNAIL_SIZE} />;
}

interface CardSummaryProps {
  application: Application;
  title: string;
  description: string | null;
}

function CardSummary({ application, title, description }: CardSummaryProps): ReactNode {
  const t = useApplicationsTranslation();
  const language = useLanguage();
  const date = formatDate(getJstDate(Date.parse(application.createdAt)), language);
  return (
    <Column fill gap="xs">
      <Column>
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        {description !== null && (
          <Text variant="support" color="muted">
            {description}
          </Text>
        )}
      </Column>
      <Row gap="xs" justify="space-between" wrap>
        <ApplicationStatusBadge application={application} />
        <Text variant="caption" color="muted">
          {t('appliedOn', { date })}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { borderRadius: RADIUS.field, overflow: 'hidden', width: THUMBNAIL_SIZE },
  prompt: { backgroundColor: colors.warnSoft },
}));
