import { type } from 'arktype';

export const ApplicationStatus = type(
  "'sent' | 'interview_scheduled' | 'offered' | 'contracted' | 'declined' | 'withdrawn'",
);
export type ApplicationStatus = typeof ApplicationStatus.infer;

/** For each target status, the statuses from which an application may move to it. */
export const SOURCE_STATUSES: Record<ApplicationStatus, readonly ApplicationStatus[]> = {
  sent: ['interview_scheduled', 'offered'],
  interview_scheduled: ['sent', 'interview_scheduled', 'offered'],
  offered: ['sent', 'interview_scheduled'],
  contracted: ['offered'],
  declined: ['sent', 'interview_scheduled', 'offered', 'contracted'],
  withdrawn: ['sent', 'interview_scheduled', 'offered'],
};

export function canTransition(from: ApplicationStatus, to: ApplicationStatus): boolean {
  return SOURCE_STATUSES[to].includes(from);
}

export type SalonRelationship = 'not_applied' | 'applied' | 'contracted';

export function getSalonRelationship(
  openApplication: { status: ApplicationStatus } | null,
): SalonRelationship {
  if (!openApplication) return 'not_applied';
  return openApplication.status === 'contracted' ? 'contracted' : 'applied';
}
