import { type } from 'arktype';

/**
 * What one peer sends to the other. `generation` counts the offerer's peer connections and
 * `offerId` its offers, so that a late signal for a superseded one can be recognized.
 */
const Signal = type.or(
  { type: "'offer' | 'answer'", generation: 'number', offerId: 'number', sdp: 'string' },
  {
    type: "'candidate'",
    generation: 'number',
    candidate: {
      'candidate?': 'string',
      'sdpMid?': 'string | null',
      'sdpMLineIndex?': 'number | null',
    },
  },
  { type: "'media'", isMuted: 'boolean', isCameraOn: 'boolean' },
);
export type Signal = typeof Signal.infer;

const SignalJson = type('string.json.parse').to(Signal);

/** Returns null for invalid `json`, which the server relays without validating it. */
export function parseSignal(json: string): Signal | null {
  const signal = SignalJson(json);
  return signal instanceof type.errors ? null : signal;
}
