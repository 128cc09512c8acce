import { type } from 'arktype';
import { Booking } from './bookings/schema';
import { FieldError } from './validation/field-errors';

/**
 * The closed list of error codes, each with its HTTP status and a description for API clients.
 * The app translates the code and never shows the description.
 */
const REFUSALS = {
  malformed_request: [400, 'The request could not be parsed'],
  validation_failed: [422, 'One or more fields are invalid'],
  unauthenticated: [401, 'The token is missing, expired or revoked'],
  wrong_role: [403, 'The route is not available to this role'],
  salon_required: [403, 'The staff member does not belong to a salon'],
  not_found: [404, 'The resource does not exist'],
  payload_too_large: [413, 'The request body exceeds the size limit'],
  unsupported_media_type: [415, 'The Content-Type is not supported by this route'],
  idempotency_key_reused: [422, 'The Idempotency-Key was used with a different request'],
  rate_limited: [429, 'Too many requests'],
  internal_error: [500, 'An unexpected error occurred'],
  service_unavailable: [503, 'The service is temporarily unavailable'],

  invalid_credentials: [401, 'The email or password is incorrect'],
  email_taken: [409, 'An account with this email already exists'],

  unsupported_image: [422, 'The body is not a valid JPEG, PNG or WebP image'],
  image_too_large: [422, 'The image exceeds the pixel limit'],

  already_in_salon: [409, 'The staff member already belongs to a salon'],
  seat_limit_reached: [409, 'The salon has the maximum number of seats'],

  resume_required: [409, 'A saved résumé is required to apply'],
  application_status_conflict: [409, 'The application status does not allow this action'],
  void_confirmation_required: [409, 'Declining voids a signed contract; set voidContract'],
  contract_status_conflict: [409, 'The contract status does not allow this action'],
  pdf_not_ready: [409, 'The PDF is being prepared'],

  contract_required: [403, 'A signed contract with the salon is required'],
  seat_inactive: [409, 'The seat is deactivated'],
  outside_opening_hours: [422, 'The time is outside the opening hours'],
  start_too_soon: [422, 'The start is less than 15 minutes from now'],
  start_too_far: [422, 'The start is more than 60 days ahead'],
  slot_taken: [409, 'That time was just taken'],
  price_changed: [409, 'expectedPriceYen differs from the current total'],
  cancel_deadline_changed: [409, 'The current deadline is earlier than expectedCancelDeadlineAt'],
  cancel_deadline_passed: [409, 'The cancellation deadline has passed'],
  booking_already_cancelled: [409, 'The booking is already cancelled'],
  conflicting_bookings: [409, 'The change conflicts with confirmed bookings'],

  contact_unavailable: [409, 'The other party cannot be contacted'],

  interview_status_conflict: [409, 'The interview is done or cancelled'],
  room_not_open: [403, 'Room not open yet'],
  room_closed: [403, 'The interview has ended or was cancelled'],
  room_occupied: [403, 'Another staff member is in the room'],

  invalid_code: [422, 'The code is wrong, expired or used'],
  birth_date_required: [422, 'The email is unconfirmed; birthDate is required'],
  salon_name_required: [422, 'The email is unconfirmed; salonName is required'],
  recovery_fact_mismatch: [422, 'birthDate or salonName does not match'],
  account_suspended: [403, 'The account or its salon is suspended'],
  party_unavailable: [409, 'The salon or hairdresser is suspended or deleted'],
  owner_required: [403, 'Only the owner of the salon may do this'],
  handover_required: [409, 'The owner must hand the salon over first'],

  start_too_old: [422, 'The start is more than 60 days ago'],
  booking_ended: [409, 'The booking has ended'],
  booking_changed: [409, 'version differs from the current version'],
  watch_limit_reached: [409, 'The hairdresser has the maximum number of seat watches'],

  booking_invoiced: [409, 'The booking is on an issued invoice'],
  billing_details_required: [409, 'The salon has no billing details'],
  month_not_finished: [409, 'The month has not ended'],
  nothing_to_invoice: [409, 'The month has no unbilled bookings'],
  invoice_preview_outdated: [409, 'The drafts differ from the preview'],
  invoice_total_negative: [422, 'Adjustments make an invoice total negative'],
  invoice_cancelled: [409, 'The invoice is cancelled'],
} as const satisfies Record<string, readonly [status: number, title: string]>;

export type RefusalCode = keyof typeof REFUSALS;
export const RefusalCode = type.enumerated(...(Object.keys(REFUSALS) as RefusalCode[]));

/** An RFC 9457 problem document. */
export const Problem = type({
  status: 'number.integer',
  title: 'string',
  code: RefusalCode,
  'detail?': 'string',
  /** Present with `validation_failed`. */
  'errors?': FieldError.array(),
  /** Present with `conflicting_bookings`. */
  'bookings?': Booking.array(),
  /** Present with `rate_limited`, if the remaining time is known. */
  'retryAfterSeconds?': 'number.integer',
  /** Both are present with `price_changed` and `cancel_deadline_changed`. */
  'currentPriceYen?': 'number.integer',
  'currentCancelDeadlineAt?': 'string',
});
export type Problem = typeof Problem.infer;

type ProblemDetails = Omit<Problem, 'status' | 'title' | 'code'>;

/** An expected rejection of a request. Throwing it rolls back the enclosing transaction. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly problem: Problem;

  constructor(code: RefusalCode, details: ProblemDetails = {}) {
    const [status, title] = REFUSALS[code];
    super(title);
    this.problem = { ...details, status, title, code };
  }
}

export function assertNoFieldErrors(errors: FieldError[]): void {
  if (errors.length > 0) throw new Refusal('validation_failed', { errors });
}

/** Returns `value`, or throws `not_found` if a lookup produced nothing. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new Refusal('not_found');
  return value;
}
