import { describe, expect, test } from 'vitest';
import { getNextQuality, INITIAL_QUALITY, isCongested, rateNetwork } from './quality';

function buildStats({ loss = 0, roundTrip = 0.05, bitrate = 2_000_000, limitedBy = 'none' } = {}) {
  return [
    { type: 'candidate-pair', id: 'unused', currentRoundTripTime: 5 },
    {
      type: 'candidate-pair',
      id: 'selected',
      currentRoundTripTime: roundTrip,
      availableOutgoingBitrate: bitrate,
    },
    { type: 'transport', selectedCandidatePairId: 'selected' },
    { type: 'outbound-rtp', qualityLimitationReason: limitedBy },
    { type: 'remote-inbound-rtp', fractionLost: loss },
  ];
}

const GOOD = buildStats();
const FAIR = buildStats({ loss: 0.05 });
const POOR = buildStats({ loss: 0.2 });

function listStates(samples, stepIndex = 0) {
  let state = { ...INITIAL_QUALITY, stepIndex };
  return samples.map((stats) => (state = getNextQuality(state, stats)));
}

function listStepIndexes(samples, initialStepIndex = 0) {
  return listStates(samples, initialStepIndex).map(({ stepIndex }) => stepIndex);
}

describe('rateNetwork', () => {
  test.each([
    [{}, 'good'],
    [{ loss: 0.05 }, 'fair'],
    [{ loss: 0.09 }, 'poor'],
    [{ roundTrip: 0.5 }, 'fair'],
    [{ roundTrip: 0.9 }, 'poor'],
    [{ bitrate: 80_000, limitedBy: 'bandwidth' }, 'poor'],
    [{ bitrate: 80_000, limitedBy: 'none' }, 'good'],
    [{ bitrate: 200_000, limitedBy: 'bandwidth' }, 'good'],
  ])('rates %j as %s', (conditions, expected) => {
    expect(rateNetwork(buildStats(conditions))).toBe(expected);
  });

  test('rates statistics without a selected candidate pair as fair', () => {
    expect(rateNetwork([])).toBe('fair');
  });
});

describe('getNextQuality', () => {
  test('lowers one step per two poor samples, down to the last step', () => {
    expect(listStepIndexes(Array(6).fill(POOR))).toEqual([0, 1, 1, 2, 2, 2]);
  });

  test('raises one step per four good samples, up to the first step', () => {
    expect(listStepIndexes(Array(12).fill(GOOD), 2)).toEqual([2, 2, 2, 1, 1, 1, 1, 0, 0, 0, 0, 0]);
  });

  test('keeps the step while poor and good samples alternate', () => {
    expect(listStepIndexes([POOR, GOOD, POOR, GOOD, POOR], 1)).toEqual([1, 1, 1, 1, 1]);
  });

  test('keeps the step on a fair network', () => {
    expect(listStepIndexes(Array(5).fill(FAIR), 1)).toEqual([1, 1, 1, 1, 1]);
  });
});

test('congestion lasts from the second poor sample until a better one', () => {
  expect(listStates([POOR, POOR, POOR, FAIR]).map(isCongested)).toEqual([false, true, true, false]);
});
