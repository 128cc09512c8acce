import { CLOSE_CODES } from '@stylist/domain/realtime/frames';
import pg from 'pg';
import { CONNECTION_OPTIONS } from '../db/database';
import type { Deps } from '../deps';
import { POSTGRES_CHANNEL, readEvents, type Channel, type RealtimeEvent } from './publish';

export interface Subscriber {
  sendJson: (json: string) => void;
  close: (code: number) => void;
}

/** Delivers the events that any process publishes to the sockets of this process. */
export class Hub {
  private readonly subscribersByChannel = new Map<Channel, Set<Subscriber>>();
  private listener: { client: pg.Client; ready: Promise<unknown> } | null = null;
  // Reading an oversized event takes a query; the chain keeps later events behind it.
  private deliveries = Promise.resolve();

  constructor(private readonly deps: Deps) {}

  /** Resolves once events are received. Reconnecting clients call it, which restores a lost listener. */
  async ensureListening(): Promise<void> {
    if (!this.listener) {
      const client = new pg.Client({
        ...CONNECTION_OPTIONS,
        connectionString: this.deps.config.databaseUrl,
      });
      const handleFailure = (error: unknown): void => this.dropListener(client, error);
      client.on('error', handleFailure);
      client.on('notification', ({ payload = '[]' }) => {
        this.deliveries = this.deliveries
          .then(async () => {
            for (const event of await readEvents(this.deps.db, payload)) this.deliverEvent(event);
          })
          .catch(handleFailure);
      });
      const ready = client.connect().then(() => client.query(`listen ${POSTGRES_CHANNEL}`));
      ready.catch(handleFailure);
      this.listener = { client, ready };
    }
    await this.listener.ready;
  }

  /** Returns the function that unsubscribes. */
  subscribe(channels: Channel[], subscriber: Subscriber): () => void {
    for (const channel of channels) {
      const subscribers = this.subscribersByChannel.get(channel) ?? new Set();
      this.subscribersByChannel.set(channel, subscribers.add(subscriber));
    }
    return () => {
      for (const channel of channels) {
        const subscribers = this.subscribersByChannel.get(channel);
        subscribers?.delete(subscriber);
        if (subscribers?.size === 0) this.subscribersByChannel.delete(channel);
      }
    };
  }

  async stop(): Promise<void> {
    const client = this.listener?.client;
    this.listener = null;
    await client?.end();
  }

  private getSubscribers(channels: Iterable<Channel>): Set<Subscriber> {
    return new Set(
      [...channels].flatMap((channel) => [...(this.subscribersByChannel.get(channel) ?? [])]),
    );
  }

  private deliverEvent({ channels, frame }: RealtimeEvent): void {
    const json = JSON.stringify(frame);
    for (const subscriber of this.getSubscribers(channels)) {
      if (frame === 'disconnect') subscriber.close(CLOSE_CODES.unauthenticated);
      else subscriber.sendJson(json);
    }
  }

  /** Events, revocations among them, may have been missed, so every client has to reconnect. */
  private dropListener(client: pg.Client, error: unknown): void {
    if (this.listener?.client !== client) return;
    this.deps.log.warn({ err: error }, 'realtime listener failed');
    void this.stop();
    for (const subscriber of this.getSubscribers(this.subscribersByChannel.keys())) {
      subscriber.close(CLOSE_CODES.serviceRestart);
    }
  }
}
