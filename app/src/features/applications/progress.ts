import type { Application } from '@stylist/domain/applications/schema';
import type { ApplicationStatus } from '@stylist/domain/applications/status';
import type { Interview } from '@stylist/domain/interviews/schema';
import type { Instant } from '@stylist/domain/time/jst';

export type ApplicationProgress = Pick<
  Application,
  'status' | 'createdAt' | 'contract' | 'interview'
>;

/** `ended` is an application that is still `contracted`, but whose contract has been voided. */
export type DisplayStatus = ApplicationStatus | 'ended';

export function getDisplayStatus({
  status,
  contract,
}: Pick<Application, 'status' | 'contract'>): DisplayStatus {
  return status === 'contracted' && contract?.status === 'void' ? 'ended' : status;
}

interface DatedStep {
  kind: 'sent' | 'offered' | 'offerVoided' | 'signed' | 'ended';
  state: 'done' | 'stopped';
  occurredAt: Instant;
}

interface UndatedStep {
  kind: 'review' | 'contract' | 'signature' | 'booking' | 'bookable' | 'declined' | 'withdrawn';
  state: 'current' | 'upcoming' | 'stopped';
}

interface InterviewStep {
  kind: 'interview' | 'interviewCancelled';
  state: 'current' | 'done' | 'stopped';
  interview: Interview;
}

export type TimelineStep = DatedStep | UndatedStep | InterviewStep;

const INTERVIEW_STEPS: Record<Interview['status'], Omit<InterviewStep, 'interview'>> = {
  scheduled: { kind: 'interview', state: 'current' },
  done: { kind: 'interview', state: 'done' },
  cancelled: { kind: 'interviewCancelled', state: 'stopped' },
};

const STEPS_BEFORE_OFFER: UndatedStep[] = [
  { kind: 'review', state: 'current' },
  { kind: 'contract', state: 'upcoming' },
  { kind: 'booking', state: 'upcoming' },
];

const FINAL_STEPS: Record<DisplayStatus, UndatedStep[]> = {
  sent: STEPS_BEFORE_OFFER,
  interview_scheduled: STEPS_BEFORE_OFFER,
  offered: [
    { kind: 'signature', state: 'current' },
    { kind: 'booking', state: 'upcoming' },
  ],
  contracted: [{ kind: 'bookable', state: 'current' }],
  ended: [],
  declined: [{ kind: 'declined', state: 'stopped' }],
  withdrawn: [{ kind: 'withdrawn', state: 'stopped' }],
};

function listContractSteps(contract: Application['contract']): DatedStep[] {
  // An open offer is represented by the current `signature` step.
  if (!contract || contract.status === 'offered') return [];
  const { offeredAt, signedAt, voidedAt } = contract;
  const steps: DatedStep[] = [{ kind: 'offered', state: 'done', occurredAt: offeredAt }];
  if (signedAt) steps.push({ kind: 'signed', state: 'done', occurredAt: signedAt });
  if (voidedAt) {
    steps.push({
      kind: signedAt ? 'ended' : 'offerVoided',
      state: 'stopped',
      occurredAt: voidedAt,
    });
  }
  return steps;
}

export function buildTimeline(application: ApplicationProgress): TimelineStep[] {
  const { interview } = application;
  // A scheduled interview is the current step instead of the review.
  const finalSteps = FINAL_STEPS[getDisplayStatus(application)].filter(
    ({ kind }) => kind !== 'review' || interview?.status !== 'scheduled',
  );
  return [
    { kind: 'sent', state: 'done', occurredAt: application.createdAt },
    ...(interview ? [{ ...INTERVIEW_STEPS[interview.status], interview }] : []),
    ...listContractSteps(application.contract),
    ...finalSteps,
  ];
}
