import { reportRequestSchema } from "@akin/contract";

import { isApiError } from "../api/apiError";
import type { DeviceData } from "../storage/deviceData";
import type { Report, ReportDraft } from "../storage/records";
import type { Services, Unsubscribe } from "./types";
import { withTimeout } from "./withTimeout";

const MAX_SEND_ATTEMPTS = 5;
export const MAX_SENT_REPORTS = 20;
/** How long `submitReport` and `retryReport` wait for the backend before resolving to "queued". */
export const OUTCOME_TIMEOUT_MS = 2000;
const FIRST_RETRY_DELAY_MS = 15_000;
const BACKOFF_FACTOR = 4;

export type ReportOutcome = "sent" | "queued" | "daily_limit" | "rejected" | "not_stored";

export interface ReportActions {
  /** Stores the report before the first send, so that a restart cannot lose it. */
  submitReport(draft: ReportDraft): Promise<ReportOutcome>;
  /** Queues a failed report again, under the same id and with `attemptCount` reset to 0. */
  retryReport(id: string): Promise<ReportOutcome>;
  removeReport(id: string): Promise<boolean>;
}

export interface ReportQueue {
  actions: ReportActions;
  /** Sends the queued reports now, on foreground and on reconnect, until unsubscribed. */
  start(): Unsubscribe;
}

type DeliveryState = Pick<Report, "status" | "attemptCount" | "failureReason">;

function getRetryDelayMs(attemptCount: number): number {
  return FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** (attemptCount - 1);
}

function getStateAfterFailure(error: unknown, attemptCount: number): DeliveryState {
  if (isApiError(error, "daily_report_limit")) {
    return { status: "failed", attemptCount, failureReason: "daily_limit" };
  }
  if (isApiError(error, "rejected")) {
    return { status: "failed", attemptCount, failureReason: "rejected" };
  }
  if (attemptCount >= MAX_SEND_ATTEMPTS) {
    return { status: "failed", attemptCount, failureReason: "attempts_exhausted" };
  }
  return { status: "queued", attemptCount };
}

function getOutcome({ status, failureReason }: DeliveryState): ReportOutcome {
  if (status !== "failed") {
    return status;
  }
  return failureReason === "daily_limit" ? "daily_limit" : "rejected";
}

function dropOldSentReports(reports: Report[]): Report[] {
  const oldReports = reports.filter((report) => report.status === "sent").slice(MAX_SENT_REPORTS);
  return reports.filter((report) => !oldReports.includes(report));
}

export function createReportQueue(
  { api, network, appState, createId }: Services,
  { reports: store, installId: installIdStore }: DeviceData
): ReportQueue {
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const sendingIds = new Set<string>();
  let isStarted = false;
  let isConnected = true;

  async function getInstallId(): Promise<string | null> {
    await installIdStore.update((installId) => installId ?? createId());
    return installIdStore.getSnapshot().value;
  }

  function setDeliveryState(id: string, state: DeliveryState): Promise<boolean> {
    return store.update((reports) =>
      dropOldSentReports(
        reports.map((report) =>
          report.id === id ? { ...report, failureReason: undefined, ...state } : report
        )
      )
    );
  }

  function cancelRetry(id: string): void {
    clearTimeout(retryTimers.get(id));
    retryTimers.delete(id);
  }

  function cancelRetries(): void {
    [...retryTimers.keys()].forEach(cancelRetry);
  }

  function scheduleRetry(id: string, attemptCount: number): void {
    if (!isStarted || !isConnected || retryTimers.has(id)) {
      return;
    }
    const timer = setTimeout(() => {
      retryTimers.delete(id);
      void sendReport(id);
    }, getRetryDelayMs(attemptCount));
    retryTimers.set(id, timer);
  }

  async function attemptDelivery(report: Report): Promise<ReportOutcome> {
    // A send during the backoff delay is not counted, or app switches would exhaust the attempts.
    const attemptCount = report.attemptCount + (retryTimers.has(report.id) ? 0 : 1);
    if (!(await network.getIsConnected())) {
      // Only `handleNetworkChange` sets this to true, because it detects a reconnect by the change.
      isConnected = false;
      return "queued";
    }
    const installId = await getInstallId();
    if (installId === null) {
      return "queued";
    }
    const state = await api.sendReport(reportRequestSchema.parse(report), installId).then(
      (): DeliveryState => ({ status: "sent", attemptCount: report.attemptCount }),
      (error: unknown) => getStateAfterFailure(error, attemptCount)
    );
    // If this write fails, the report stays queued and the next foreground resends the same id.
    const isWritten = await setDeliveryState(report.id, state);
    if (state.status !== "queued") {
      cancelRetry(report.id);
    } else if (isWritten) {
      scheduleRetry(report.id, state.attemptCount);
    }
    return getOutcome(state);
  }

  async function sendReport(id: string): Promise<ReportOutcome> {
    const report = store.getSnapshot().value.find((candidate) => candidate.id === id);
    if (report?.status !== "queued" || sendingIds.has(id)) {
      return "queued";
    }
    sendingIds.add(id);
    try {
      return await attemptDelivery(report);
    } finally {
      sendingIds.delete(id);
    }
  }

  async function sendQueuedReports(): Promise<void> {
    await store.load();
    const oldestFirst = [...store.getSnapshot().value].reverse();
    await Promise.all(oldestFirst.map((report) => sendReport(report.id)));
  }

  function handleNetworkChange(isNowConnected: boolean): void {
    const isReconnect = isNowConnected && !isConnected;
    isConnected = isNowConnected;
    if (isReconnect) {
      void sendQueuedReports();
    } else if (!isNowConnected) {
      cancelRetries();
    }
  }

  async function submitReport(draft: ReportDraft): Promise<ReportOutcome> {
    const request = reportRequestSchema.safeParse({
      ...draft,
      comment: draft.comment.trim(),
      id: createId(),
      createdAt: new Date().toISOString(),
    });
    if (!request.success) {
      return "not_stored";
    }
    const report: Report = { ...request.data, status: "queued", attemptCount: 0 };
    if (!(await store.update((reports) => [report, ...reports]))) {
      return "not_stored";
    }
    return withTimeout(sendReport(report.id), OUTCOME_TIMEOUT_MS, "queued");
  }

  async function retryReport(id: string): Promise<ReportOutcome> {
    if (!(await setDeliveryState(id, { status: "queued", attemptCount: 0 }))) {
      return "not_stored";
    }
    return withTimeout(sendReport(id), OUTCOME_TIMEOUT_MS, "queued");
  }

  function removeReport(id: string): Promise<boolean> {
    return store.update((reports) => reports.filter((report) => report.id !== id));
  }

  function start(): Unsubscribe {
    isStarted = true;
    const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
    const unsubscribeFromForeground = appState.subscribeToForeground(sendQueuedReports);
    void sendQueuedReports();
    return () => {
      isStarted = false;
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
      cancelRetries();
    };
  }

  return { actions: { submitReport, retryReport, removeReport }, start };
}
