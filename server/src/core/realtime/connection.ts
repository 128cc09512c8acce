import { randomUUID } from 'node:crypto';
import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES } from '@stylist/domain/realtime/frames';
import { SECOND_MS } from '@stylist/domain/time/jst';
import type { Actor } from '../actor';
import type { Hub, Subscriber } from './hub';
import type { Channel } from './publish';

const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** One client's socket: its identity, subscriptions and liveness. */
export class Connection implements Subscriber {
  readonly id = randomUUID();
  /** Null until the `authenticate` request has succeeded. */
  actor: Actor | null = null;
  /** Run after the socket has closed and its last request has finished, keyed by their purpose. */
  readonly closeHandlers = new Map<string, () => unknown>();
  private hasAnsweredPing = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly hub: Hub,
  ) {
    const heartbeat = setInterval(() => this.checkLiveness(), HEARTBEAT_INTERVAL_MS);
    socket.on('pong', () => (this.hasAnsweredPing = true));
    socket.on('close', () => clearInterval(heartbeat));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Replaces the channels that were subscribed to under the name `group`. */
  setChannels(group: 'identity' | 'watchedSalons', channels: Channel[]): void {
    this.closeHandlers.get(group)?.();
    this.closeHandlers.set(group, this.hub.subscribe(channels, this));
  }

  sendJson(json: string): void {
    // A client that does not read would otherwise grow the buffer without limit.
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else if (this.isOpen) this.socket.send(json);
  }

  close(code: number): void {
    this.socket.close(code);
  }

  private checkLiveness(): void {
    if (!this.hasAnsweredPing) this.socket.terminate();
    else if (!this.actor) this.close(CLOSE_CODES.unauthenticated);
    else this.socket.ping();
    this.hasAnsweredPing = false;
  }
}
