import { createDeviceData } from "../storage/deviceData";
import { STORAGE_KEYS } from "../storage/keys";
import type { ReportDraft } from "../storage/records";
import { createFakeServices, type FakeServices } from "./fakes/createFakeServices";
import {
  createReportQueue,
  MAX_SENT_REPORTS,
  OUTCOME_TIMEOUT_MS,
  type ReportActions,
} from "./reportQueue";

const DAY_MS = 24 * 60 * 60 * 1000;
const DRAFT: ReportDraft = {
  query: "avoid",
  senseId: "s1",
  suggestion: "escape",
  reason: "wrong_meaning",
  comment: "Too loose",
};

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

afterEach(() => {
  jest.clearAllTimers();
});

async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

async function startQueue() {
  const deviceData = createDeviceData(services.storage);
  const queue = createReportQueue(services, deviceData);
  const stop = queue.start();
  await flushPromises();
  return { ...queue.actions, stop, getReports: () => deviceData.reports.getSnapshot().value };
}

function countSends() {
  return services.api.countRequests("sendReport");
}

describe("submitReport", () => {
  test("sends the report without its local delivery state", async () => {
    const queue = await startQueue();
    expect(await queue.submitReport(DRAFT)).toBe("sent");
    const [{ id, createdAt }] = queue.getReports();
    expect(services.api.reports).toEqual([{ ...DRAFT, id, createdAt }]);
  });

  test("sends nothing that it could not store", async () => {
    const queue = await startQueue();
    services.storage.failWrites = true;
    expect(await queue.submitReport(DRAFT)).toBe("not_stored");
    expect(countSends()).toBe(0);
  });

  test("refuses a comment above 300 characters", async () => {
    const queue = await startQueue();
    expect(await queue.submitReport({ ...DRAFT, comment: "a".repeat(301) })).toBe("not_stored");
  });

  test("resolves to queued while a slow send continues", async () => {
    const queue = await startQueue();
    const resumeResponses = services.api.pauseResponses();
    const outcome = queue.submitReport(DRAFT);
    await jest.advanceTimersByTimeAsync(OUTCOME_TIMEOUT_MS);
    expect(await outcome).toBe("queued");
    resumeResponses();
    await flushPromises();
    expect(queue.getReports()[0].status).toBe("sent");
  });

  test.each([
    ["daily_report_limit", "daily_limit"],
    ["rejected", "rejected"],
  ] as const)("fails the report at once on %s", async (errorKind, failureReason) => {
    const queue = await startQueue();
    services.api.setFailure(errorKind);
    expect(await queue.submitReport(DRAFT)).toBe(failureReason);
    expect(queue.getReports()).toMatchObject([{ status: "failed", failureReason }]);
  });

  test.each(["network", "timeout", "server", "not_found"] as const)(
    "keeps the report queued on %s",
    async (errorKind) => {
      const queue = await startQueue();
      services.api.setFailure(errorKind);
      expect(await queue.submitReport(DRAFT)).toBe("queued");
      expect(queue.getReports()).toMatchObject([{ status: "queued", attemptCount: 1 }]);
    }
  );
});

describe("offline", () => {
  test("attemptCount stays 0, also on foreground", async () => {
    services.network.setConnected(false);
    const queue = await startQueue();
    await queue.submitReport(DRAFT);
    services.appState.emitForeground();
    await jest.advanceTimersByTimeAsync(DAY_MS);
    expect(countSends()).toBe(0);
    expect(queue.getReports()).toMatchObject([{ status: "queued", attemptCount: 0 }]);
  });

  test("a reconnect sends the queued report", async () => {
    services.network.setConnected(false);
    const queue = await startQueue();
    await queue.submitReport(DRAFT);
    services.network.setConnected(true);
    await flushPromises();
    expect(queue.getReports()[0].status).toBe("sent");
  });

  test("a reconnect event that arrives after a send still sends the older report", async () => {
    services.network.setConnected(false);
    const queue = await startQueue();
    await queue.submitReport(DRAFT);
    services.network.isConnected = true;
    await queue.submitReport(DRAFT);
    services.network.setConnected(true);
    await flushPromises();
    expect(queue.getReports()).toMatchObject([{ status: "sent" }, { status: "sent" }]);
  });

  test("a disconnect cancels the retry timer", async () => {
    const queue = await startQueue();
    services.api.setFailure("server");
    await queue.submitReport(DRAFT);
    services.network.setConnected(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("retries", () => {
  async function startQueueWithFailedSend() {
    const queue = await startQueue();
    services.api.setFailure("server");
    await queue.submitReport(DRAFT);
    return queue;
  }

  test("back off by 15 s, 1 min, 4 min and 16 min", async () => {
    await startQueueWithFailedSend();
    for (const delayMs of [15_000, 60_000, 240_000, 960_000]) {
      const sendCount = countSends();
      await jest.advanceTimersByTimeAsync(delayMs - 1);
      expect(countSends()).toBe(sendCount);
      await jest.advanceTimersByTimeAsync(1);
      expect(countSends()).toBe(sendCount + 1);
    }
  });

  test("end after 5 attempts with the status failed", async () => {
    const queue = await startQueueWithFailedSend();
    await jest.advanceTimersByTimeAsync(DAY_MS);
    services.appState.emitForeground();
    await flushPromises();
    expect(countSends()).toBe(5);
    expect(queue.getReports()).toMatchObject([
      { status: "failed", failureReason: "attempts_exhausted" },
    ]);
  });

  test("a return to the foreground resends at once", async () => {
    const queue = await startQueueWithFailedSend();
    services.api.setFailure(null);
    services.appState.emitForeground();
    await flushPromises();
    expect(queue.getReports()[0].status).toBe("sent");
  });

  test("foreground sends during the backoff delay do not increment attemptCount", async () => {
    const queue = await startQueueWithFailedSend();
    for (let eventCount = 0; eventCount < 5; eventCount += 1) {
      services.appState.emitForeground();
      await flushPromises();
    }
    expect(queue.getReports()).toMatchObject([{ status: "queued", attemptCount: 1 }]);
  });

  test("a foreground send does not postpone the retry timer", async () => {
    const queue = await startQueueWithFailedSend();
    await jest.advanceTimersByTimeAsync(10_000);
    services.appState.emitForeground();
    await jest.advanceTimersByTimeAsync(5000);
    expect(queue.getReports()[0].attemptCount).toBe(2);
  });

  test("a repeated connected event sends nothing", async () => {
    await startQueueWithFailedSend();
    services.network.setConnected(true);
    await flushPromises();
    expect(countSends()).toBe(1);
  });

  test("simultaneous triggers send a report once", async () => {
    await startQueueWithFailedSend();
    services.api.pauseResponses();
    services.appState.emitForeground();
    services.appState.emitForeground();
    await flushPromises();
    expect(countSends()).toBe(2);
  });

  test("retryReport sends a failed report under the same id", async () => {
    const queue = await startQueueWithFailedSend();
    await jest.advanceTimersByTimeAsync(DAY_MS);
    const [{ id }] = queue.getReports();
    services.api.setFailure(null);
    expect(await queue.retryReport(id)).toBe("sent");
    expect(services.api.reports).toMatchObject([{ id }]);
  });

  test("retryReport resets attemptCount", async () => {
    const queue = await startQueueWithFailedSend();
    await jest.advanceTimersByTimeAsync(DAY_MS);
    await queue.retryReport(queue.getReports()[0].id);
    await jest.advanceTimersByTimeAsync(DAY_MS);
    expect(countSends()).toBe(10);
  });

  test("a removed report is not sent again", async () => {
    const queue = await startQueueWithFailedSend();
    await queue.removeReport(queue.getReports()[0].id);
    await jest.advanceTimersByTimeAsync(DAY_MS);
    expect(countSends()).toBe(1);
  });
});

describe("restart", () => {
  test("a report in mid-send is resent with the same body and install id", async () => {
    const queue = await startQueue();
    services.api.pauseResponses();
    void queue.submitReport(DRAFT);
    await flushPromises();
    queue.stop();
    await startQueue();
    const [firstRequest, secondRequest] = services.api.requests;
    expect(secondRequest).toEqual(firstRequest);
  });

  test("a failed read of the install id does not replace it", async () => {
    await (await startQueue()).submitReport(DRAFT);
    const storedInstallId = services.storage.items.get(STORAGE_KEYS.installId);
    const queue = await startQueue();
    services.storage.failReads = true;
    expect(await queue.submitReport(DRAFT)).toBe("queued");
    expect(services.storage.items.get(STORAGE_KEYS.installId)).toBe(storedInstallId);
  });
});

describe("retention", () => {
  async function submitReports(queue: ReportActions, reportCount: number) {
    for (let index = 0; index < reportCount; index += 1) {
      await queue.submitReport(DRAFT);
    }
  }

  test("sent reports beyond the last 20 are dropped", async () => {
    const queue = await startQueue();
    await submitReports(queue, MAX_SENT_REPORTS + 1);
    expect(queue.getReports()).toHaveLength(20);
  });

  test("an older failed report is kept", async () => {
    const queue = await startQueue();
    services.api.setFailure("daily_report_limit");
    await queue.submitReport(DRAFT);
    services.api.setFailure(null);
    await submitReports(queue, MAX_SENT_REPORTS + 1);
    expect(queue.getReports().at(-1)?.status).toBe("failed");
  });
});
