import { createStore } from '../store';
import {
  INITIAL_CONNECTION_STATE,
  PeerConnection,
  type ConnectionOptions,
  type ConnectionState,
} from './peer-connection';
import { Recovery } from './recovery';
import type { Signal } from './signal';
import { INITIAL_PARTICIPANT, type MediaState } from './video-room';

export interface PeerState extends ConnectionState, MediaState {
  hasEverConnected: boolean;
  /** Whether the current attempt to connect has outlasted `CONNECT_TIMEOUT_MS`. */
  hasTimedOut: boolean;
}

/**
 * Negotiates with one remote `peerId`, over as many peer connections as recovery needs. Only the
 * side with `isOfferer` ever creates an offer, so two offers cannot collide (glare).
 */
export class PeerSession {
  readonly state = createStore<PeerState>({
    ...INITIAL_PARTICIPANT,
    ...INITIAL_CONNECTION_STATE,
    hasEverConnected: false,
    hasTimedOut: false,
  });
  private readonly recovery = new Recovery({
    restartIce: () => this.sendOffer(),
    rebuildConnection: () => {
      this.updateState({ hasTimedOut: true });
      this.offerNewConnection();
    },
  });
  private connection: PeerConnection | null = null;
  private lastOfferId = 0;
  private operations = Promise.resolve();

  constructor(private readonly options: ConnectionOptions & { isOfferer: boolean }) {
    this.offerNewConnection();
  }

  handleSignal(signal: Signal): void {
    if (signal.type === 'media') {
      this.updateState({ isMuted: signal.isMuted, isCameraOn: signal.isCameraOn });
      return;
    }
    if (signal.type === 'offer' && signal.generation > this.generation) {
      this.replaceConnection(signal.generation);
    }
    if (signal.generation !== this.generation) return;

    this.enqueueOperation(async (connection) => {
      if (signal.type === 'candidate') await connection.addCandidate(signal.candidate);
      else if (signal.type === 'offer') await connection.answerOffer(signal.offerId, signal.sdp);
      else if (signal.offerId === this.lastOfferId) await connection.acceptAnswer(signal.sdp);
    });
  }

  /** Repeats the negotiation after signals may have been lost, unless media is flowing. */
  resumeNegotiation(): void {
    this.recovery.retryNow();
  }

  close(): void {
    this.recovery.stop();
    this.connection?.close();
    this.connection = null;
  }

  private get generation(): number {
    return this.connection?.generation ?? 0;
  }

  private offerNewConnection(): void {
    if (!this.options.isOfferer) return;
    this.replaceConnection(this.generation + 1);
    this.sendOffer();
  }

  private sendOffer(): void {
    if (!this.options.isOfferer) return;
    this.enqueueOperation((connection) => connection.sendOffer(++this.lastOfferId));
  }

  private replaceConnection(generation: number): void {
    this.connection?.close();
    // An operation that was pending on a closed connection never settles.
    this.operations = Promise.resolve();
    this.connection = new PeerConnection(this.options, generation, (changes) =>
      this.updateState(changes),
    );
    this.updateState(INITIAL_CONNECTION_STATE);
  }

  /** Runs operations one at a time, which react-native-webrtc does not do by itself. */
  private enqueueOperation(operation: (connection: PeerConnection) => Promise<void>): void {
    const { connection } = this;
    this.operations = this.operations
      .then(async () => {
        if (connection && connection === this.connection) await operation(connection);
      })
      // If the failure keeps the peers from connecting, `recovery` rebuilds the connection.
      .catch(() => undefined);
  }

  private updateState(changes: Partial<PeerState>): void {
    const state = { ...this.state.getState(), ...changes };
    this.recovery.setConnected(state.isConnected);
    this.state.setState(
      state.isConnected ? { ...state, hasEverConnected: true, hasTimedOut: false } : state,
    );
  }
}
