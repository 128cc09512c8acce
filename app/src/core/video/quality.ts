/** Limits for the video encoder, best first. */
export const QUALITY_STEPS = [
  { maxBitrate: 1_200_000, scaleResolutionDownBy: 1, maxFramerate: 24 },
  { maxBitrate: 500_000, scaleResolutionDownBy: 1.5, maxFramerate: 20 },
  { maxBitrate: 200_000, scaleResolutionDownBy: 3, maxFramerate: 12 },
];

// The gap between the two limits keeps a borderline network from oscillating between steps. Both
// bitrates are below the lowest step's, because the estimate rises little above what is sent.
const POOR_LIMITS = { lossFraction: 0.08, roundTripSeconds: 0.8, availableBitrate: 100_000 };
const GOOD_LIMITS = { lossFraction: 0.03, roundTripSeconds: 0.4, availableBitrate: 150_000 };
const POOR_SAMPLES_PER_STEP = 2;
const GOOD_SAMPLES_PER_STEP = 4;

/** The fields that are read from the entries of `RTCPeerConnection.getStats()`. */
export interface StatsEntry {
  type: string;
  id?: string;
  fractionLost?: number;
  qualityLimitationReason?: string;
  selectedCandidatePairId?: string;
  currentRoundTripTime?: number;
  availableOutgoingBitrate?: number;
}

type NetworkRating = 'poor' | 'fair' | 'good';

export interface QualityState {
  /** An index into `QUALITY_STEPS`. */
  stepIndex: number;
  rating: NetworkRating;
  /** The number of consecutive samples that had `rating`. */
  sampleCount: number;
}

export const INITIAL_QUALITY: QualityState = { stepIndex: 0, rating: 'good', sampleCount: 0 };

export function rateNetwork(stats: StatsEntry[]): NetworkRating {
  const pairId = stats.find(({ type }) => type === 'transport')?.selectedCandidatePairId;
  const pair = stats.find(({ type, id }) => type === 'candidate-pair' && id === pairId);
  if (!pair) return 'fair';

  const lossFraction = Math.max(...stats.map(({ fractionLost = 0 }) => fractionLost));
  const { currentRoundTripTime = 0, availableOutgoingBitrate = Infinity } = pair;
  // A low estimate is meaningless while little is sent, for example with the camera off.
  const isBandwidthLimited = stats.some((entry) => entry.qualityLimitationReason === 'bandwidth');
  const isWorseThan = (limits: typeof POOR_LIMITS): boolean =>
    lossFraction > limits.lossFraction ||
    currentRoundTripTime > limits.roundTripSeconds ||
    (isBandwidthLimited && availableOutgoingBitrate < limits.availableBitrate);

  if (isWorseThan(POOR_LIMITS)) return 'poor';
  return isWorseThan(GOOD_LIMITS) ? 'fair' : 'good';
}

export function getNextQuality(previous: QualityState, stats: StatsEntry[]): QualityState {
  const rating = rateNetwork(stats);
  const sampleCount = rating === previous.rating ? previous.sampleCount + 1 : 1;
  let { stepIndex } = previous;
  if (rating === 'poor' && sampleCount % POOR_SAMPLES_PER_STEP === 0) {
    stepIndex = Math.min(stepIndex + 1, QUALITY_STEPS.length - 1);
  } else if (rating === 'good' && sampleCount % GOOD_SAMPLES_PER_STEP === 0) {
    stepIndex = Math.max(stepIndex - 1, 0);
  }
  return { stepIndex, rating, sampleCount };
}

export function isCongested({ rating, sampleCount }: QualityState): boolean {
  return rating === 'poor' && sampleCount >= POOR_SAMPLES_PER_STEP;
}
