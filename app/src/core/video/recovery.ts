import { SECOND_MS } from '@stylist/domain/time/jst';

/** The state `disconnected` often resolves by itself within this time. */
export const ICE_RESTART_DELAY_MS = 2 * SECOND_MS;
export const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;

interface RecoveryActions {
  restartIce: () => void;
  rebuildConnection: () => void;
}

/** Restarts ICE once per interruption, then rebuilds the connection until it connects. */
export class Recovery {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isConnected = false;

  constructor(private readonly actions: RecoveryActions) {
    this.scheduleRebuild();
  }

  setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.stop();
    if (!isConnected) this.timer = setTimeout(() => this.retryNow(), ICE_RESTART_DELAY_MS);
  }

  /** Restarts ICE without waiting for a timer. Does nothing while connected. */
  retryNow(): void {
    if (this.isConnected) return;
    this.scheduleRebuild();
    this.actions.restartIce();
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private scheduleRebuild(): void {
    this.stop();
    this.timer = setTimeout(() => {
      this.scheduleRebuild();
      this.actions.rebuildConnection();
    }, CONNECT_TIMEOUT_MS);
  }
}
