import type { Application } from '@stylist/domain/applications/schema';
import { formatDateTime } from '@stylist/domain/text/format';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { formatInterviewTime } from '../interviews/format-interview';
import { buildTimeline, type TimelineStep } from './progress';
import { useTimelineTranslation } from './timeline-translations';

const MARKER_SIZE = 24;

/** The past, current and upcoming steps of an application, worded for the viewer's role. */
export function Timeline({ application }: { application: Application }): ReactNode {
  const t = useTimelineTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { role } = useCurrentUser();
  const steps = buildTimeline(application);

  function describeStep(step: TimelineStep): string {
    if ('interview' in step) return formatInterviewTime(step.interview, language);
    if (!('occurredAt' in step)) return t(`${role}.descriptions.${step.kind}`);
    const time = formatDateTime(Date.parse(step.occurredAt), language);
    return step.kind === 'sent'
      ? t('sentWithResume', { time, version: application.resumeVersion })
      : time;
  }

  return (
    <Card>
      <View role="list" aria-label={t('label')}>
        {steps.map((step, index) => {
          const hasNextStep = index < steps.length - 1;
          return (
            <Row key={step.kind} role="listitem" gap="md" align="stretch">
              <Column align="center">
                <StepMarker state={step.state} />
                {hasNextStep && <View style={styles.connector} />}
              </Column>
              <Column fill style={hasNextStep && styles.spaced}>
                <Text bold color={step.state === 'upcoming' ? 'muted' : 'ink'}>
                  {t(`${role}.titles.${step.kind}`)}
                </Text>
                <Text variant="support" color="muted">
                  {describeStep(step)}
                </Text>
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

function StepMarker({ state }: Pick<TimelineStep, 'state'>): ReactNode {
  const t = useTimelineTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`states.${state}`)}
      style={[styles.marker, styles[state]]}
    >
      {state === 'done' && <Icon icon={Check} color="onPrimary" size={16} />}
      {state === 'stopped' && <Icon icon={Minus} color="surface" size={16} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  done: { backgroundColor: colors.primary },
  current: { borderColor: colors.primary, borderWidth: 7 },
  upcoming: { borderColor: colors.edge, borderWidth: 2 },
  stopped: { backgroundColor: colors.muted },
  connector: { backgroundColor: colors.line, flex: 1, width: 2 },
  spaced: { paddingBottom: SPACE.lg },
}));
