import type { ReplyFrame } from '@stylist/domain/realtime/frames';
import { Refusal } from '@stylist/domain/refusals';
import { SECOND_MS } from '@stylist/domain/time/jst';
import { NetworkError, parseRefusal } from '../api/errors';

const REPLY_TIMEOUT_MS = 10 * SECOND_MS;

interface PendingRequest {
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
  timer: ReturnType<typeof setTimeout>;
}

/** Matches the socket's replies to the requests that await them. */
export class PendingRequests {
  private readonly requests = new Map<number, PendingRequest>();
  private lastRequestId = 0;

  constructor(private readonly onTimeout: () => void) {}

  /** Calls `send` with a new request id, and settles with the reply to that id. */
  async awaitReply(send: (requestId: number) => void): Promise<unknown> {
    const requestId = ++this.lastRequestId;
    try {
      return await new Promise((resolve, reject) => {
        const timer = setTimeout(this.onTimeout, REPLY_TIMEOUT_MS);
        this.requests.set(requestId, { resolve, reject, timer });
        send(requestId);
      });
    } finally {
      clearTimeout(this.requests.get(requestId)?.timer);
      this.requests.delete(requestId);
    }
  }

  handleReply(frame: ReplyFrame): void {
    const request = frame.requestId === null ? undefined : this.requests.get(frame.requestId);
    if (frame.type === 'result') request?.resolve(frame.result);
    else request?.reject(parseRefusal(frame.problem) ?? new Refusal('internal_error'));
  }

  rejectAll(): void {
    for (const { reject } of this.requests.values()) {
      reject(new NetworkError('The socket closed before the reply arrived'));
    }
  }
}
