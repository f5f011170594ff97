import type { FastifyBaseLogger } from "fastify";

import type { Database } from "../database/database";
import { type Snapshot, updateSnapshot } from "./snapshot";

const POLL_INTERVAL_MS = 1000;

/** Keeps the snapshot current by polling PostgreSQL, which all replicas share. */
export class SnapshotStore {
  private snapshot?: Snapshot;
  private pendingRefresh?: Promise<Snapshot>;
  private pollTimer?: NodeJS.Timeout;
  /** False from a failed refresh or a lost connection until the next successful refresh. */
  private isVerified = false;
  private hasLoggedFailure = false;

  constructor(
    private readonly database: Database,
    private readonly logger: FastifyBaseLogger
  ) {
    database.onConnectionLost(() => {
      this.isVerified = false;
    });
  }

  /** Resolves after the first refresh, also if it fails: polling retries it. */
  async start(): Promise<void> {
    await this.poll();
    this.pollTimer = setInterval(() => void this.poll(), POLL_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.pollTimer);
    await Promise.allSettled([this.pendingRefresh]);
  }

  /** Rejects while PostgreSQL is unavailable, so that no answer comes from unverified memory. */
  async getSnapshot(): Promise<Snapshot> {
    return this.isVerified && this.snapshot !== undefined ? this.snapshot : this.refresh();
  }

  /** Concurrent callers share one refresh. Requests use the previous snapshot in the meantime. */
  private refresh(): Promise<Snapshot> {
    this.pendingRefresh ??= this.replaceSnapshot().finally(() => {
      this.pendingRefresh = undefined;
    });
    return this.pendingRefresh;
  }

  private async replaceSnapshot(): Promise<Snapshot> {
    try {
      const snapshot = await updateSnapshot(this.database, this.snapshot);
      if (snapshot !== this.snapshot) {
        const { indexVersion, inapplicableCorrectionIds } = snapshot;
        const level = inapplicableCorrectionIds.length > 0 ? "warn" : "info";
        this.logger[level]({ indexVersion, inapplicableCorrectionIds }, "snapshot updated");
      }
      this.snapshot = snapshot;
      this.isVerified = true;
      return snapshot;
    } catch (error) {
      this.isVerified = false;
      throw error;
    }
  }

  private async poll(): Promise<void> {
    try {
      await this.refresh();
      this.hasLoggedFailure = false;
    } catch (error) {
      if (!this.hasLoggedFailure) {
        this.logger.error({ err: error }, "snapshot refresh failed");
      }
      this.hasLoggedFailure = true;
    }
  }
}
