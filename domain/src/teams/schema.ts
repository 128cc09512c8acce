import { type } from 'arktype';
import { Id } from '../api';
import { PasswordConfirmation } from '../auth/recovery-schema';
import { DisplayName } from '../auth/schema';
import { normalizeIdentifier } from '../text/normalize';
import { definePatternText } from '../validation/text-fields';

/** Omits 0, 1, I, L and O, which are confused when a code is read aloud or copied by hand. */
export const INVITATION_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITATION_CODE_LENGTH = 12;

export const JoinSalonInput = type({
  code: definePatternText({
    normalize: normalizeIdentifier,
    pattern: new RegExp(`^[A-Z\\d]{${INVITATION_CODE_LENGTH}}$`),
    errorCode: 'code_format',
  }),
  displayName: DisplayName,
});
export type JoinSalonInput = typeof JoinSalonInput.infer;

export const OwnershipTransferInput = PasswordConfirmation.merge({ userId: Id });
export type OwnershipTransferInput = typeof OwnershipTransferInput.infer;

const Invitation = type({ id: 'string', expiresAt: 'string' });
export type Invitation = typeof Invitation.infer;

/** `code` is returned only once, because the server stores its hash. */
export const NewInvitation = Invitation.merge({ code: 'string' });
export type NewInvitation = typeof NewInvitation.infer;

export const Team = type({
  members: type({
    id: 'string',
    email: 'string',
    displayName: 'string | null',
    isOwner: 'boolean',
  }).array(),
  /** Those that are neither used nor expired. */
  invitations: Invitation.array(),
});
export type Team = typeof Team.infer;
export type TeamMember = Team['members'][number];
