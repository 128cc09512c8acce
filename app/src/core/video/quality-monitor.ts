import { SECOND_MS } from '@stylist/domain/time/jst';
import {
  getNextQuality,
  INITIAL_QUALITY,
  isCongested,
  QUALITY_STEPS,
  type StatsEntry,
} from './quality';

const SAMPLE_INTERVAL_MS = 2 * SECOND_MS;

async function applyQualityStep(connection: RTCPeerConnection, stepIndex: number): Promise<void> {
  const sender = connection.getSenders().find(({ track }) => track?.kind === 'video');
  if (!sender) return;
  const parameters = sender.getParameters();
  for (const encoding of parameters.encodings) Object.assign(encoding, QUALITY_STEPS[stepIndex]);
  await sender.setParameters(parameters);
}

/** Adapts the video that `connection` sends to its statistics, until the result is called. */
export function startQualityMonitor(
  connection: RTCPeerConnection,
  onCongestionChange: (isCongested: boolean) => void,
): () => void {
  let quality = INITIAL_QUALITY;
  let appliedStepIndex: number | null = null;
  let isStopped = false;

  async function sampleStats(): Promise<void> {
    const stats: StatsEntry[] = [];
    (await connection.getStats()).forEach((entry: StatsEntry) => stats.push(entry));
    if (isStopped) return;

    const wasCongested = isCongested(quality);
    quality = getNextQuality(quality, stats);
    if (isCongested(quality) !== wasCongested) onCongestionChange(!wasCongested);

    const { stepIndex } = quality;
    if (stepIndex === appliedStepIndex) return;
    await applyQualityStep(connection, stepIndex);
    appliedStepIndex = stepIndex;
  }

  const timer = setInterval(() => {
    // After a failure, the next sample applies the step again.
    if (connection.connectionState === 'connected') sampleStats().catch(() => undefined);
  }, SAMPLE_INTERVAL_MS);

  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
