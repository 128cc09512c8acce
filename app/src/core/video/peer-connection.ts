import type { IceServer } from '@stylist/domain/interviews/schema';
import { startQualityMonitor } from './quality-monitor';
import type { Signal } from './signal';
import type { WebRtcPlatform } from './webrtc-platform';

export interface ConnectionState {
  isConnected: boolean;
  isCongested: boolean;
  stream: MediaStream | null;
}

export const INITIAL_CONNECTION_STATE: ConnectionState = {
  isConnected: false,
  isCongested: false,
  stream: null,
};

export interface ConnectionOptions {
  platform: Pick<WebRtcPlatform, 'createPeerConnection'>;
  iceServers: IceServer[];
  localStream: MediaStream;
  sendSignal: (signal: Signal) => void;
}

/** One `RTCPeerConnection`. It sends and reports nothing after `close`. */
export class PeerConnection {
  private readonly connection: RTCPeerConnection;
  private readonly stopQualityMonitor: () => void;
  private isClosed = false;

  constructor(
    private readonly options: ConnectionOptions,
    readonly generation: number,
    onChange: (changes: Partial<ConnectionState>) => void,
  ) {
    const { platform, iceServers, localStream } = options;
    const connection = platform.createPeerConnection({ iceServers });
    const reportChange = (changes: Partial<ConnectionState>): void => {
      if (!this.isClosed) onChange(changes);
    };

    connection.ontrack = ({ streams }) => reportChange({ stream: streams[0] ?? null });
    connection.onconnectionstatechange = () =>
      reportChange({ isConnected: connection.connectionState === 'connected' });
    connection.onicecandidate = ({ candidate }) => {
      if (candidate)
        this.sendSignal({ type: 'candidate', generation, candidate: candidate.toJSON() });
    };
    for (const track of localStream.getTracks()) connection.addTrack(track, localStream);
    // Without a video section in its offer, an audio-only participant would receive no video.
    if (localStream.getVideoTracks().length === 0) {
      connection.addTransceiver('video', { direction: 'recvonly' });
    }

    this.connection = connection;
    this.stopQualityMonitor = startQualityMonitor(connection, (isCongested) =>
      reportChange({ isCongested }),
    );
  }

  /** Tracks never change, so every offer after the first is an ICE restart. */
  async sendOffer(offerId: number): Promise<void> {
    const iceRestart = this.connection.localDescription !== null;
    await this.sendDescription('offer', offerId, await this.connection.createOffer({ iceRestart }));
  }

  async answerOffer(offerId: number, sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'offer', sdp });
    await this.sendDescription('answer', offerId, await this.connection.createAnswer());
  }

  acceptAnswer(sdp: string): Promise<void> {
    return this.connection.setRemoteDescription({ type: 'answer', sdp });
  }

  addCandidate(candidate: RTCIceCandidateInit): Promise<void> {
    return this.connection.addIceCandidate(candidate);
  }

  close(): void {
    this.isClosed = true;
    this.stopQualityMonitor();
    this.connection.close();
  }

  private sendDescription(
    type: 'offer' | 'answer',
    offerId: number,
    { sdp = '' }: RTCSessionDescriptionInit,
  ): Promise<void> {
    // Setting the description starts ICE gathering. Sending it first keeps it ahead of its
    // candidates, so the receiver does not have to buffer them.
    this.sendSignal({ type, generation: this.generation, offerId, sdp });
    return this.connection.setLocalDescription({ type, sdp });
  }

  private sendSignal(signal: Signal): void {
    if (!this.isClosed) this.options.sendSignal(signal);
  }
}
