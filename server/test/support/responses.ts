/** A `toMatchObject` pattern for a problem response. */
export function matchRefusal(status: number, code: string, details = {}) {
  return { status, body: { status, code, ...details } };
}

/** A `toMatchObject` pattern for a validation failure whose only error concerns `field`. */
export function matchFieldError(field: string, code: string, details = {}) {
  return matchRefusal(422, 'validation_failed', { errors: [{ field, code, ...details }] });
}

/** Returns `success` for a 2xx response, and otherwise its problem code. */
export function getOutcome(response: { status: number; body: { code: string } }) {
  return response.status < 300 ? 'success' : response.body.code;
}

/** Returns counts by `getOutcome`, such as `{ success: 1, slot_taken: 49 }`. */
export function countOutcomes(responses: Parameters<typeof getOutcome>[0][]) {
  const counts: Record<string, number> = {};
  for (const outcome of responses.map(getOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function getIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}
