import { DAILY_REPORT_LIMIT } from "@akin/contract";

import type { ReportOutcome } from "../../services/reportQueue";
import type { ToastContent } from "../toast/Toast";

export const REPORT_TOASTS: Record<ReportOutcome, ToastContent> = {
  sent: { message: "Thanks, we'll review it" },
  queued: {
    message: "Thanks, we'll review it",
    detail: "It will be sent as soon as Akin can connect.",
  },
  daily_limit: {
    message: `Daily limit of ${DAILY_REPORT_LIMIT} reports reached`,
    detail: "Retry this one from Settings tomorrow.",
    tone: "error",
  },
  rejected: {
    message: "Couldn't send the report",
    detail: "You can retry it from Settings.",
    tone: "error",
  },
  not_stored: { message: "Couldn't save the report. Try again.", tone: "error" },
};
