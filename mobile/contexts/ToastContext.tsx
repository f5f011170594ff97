import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";

import { Toast, type ToastContent } from "../components/toast/Toast";
import { useRequiredContext } from "./useRequiredContext";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

function getDurationMs({ action, detail, tone }: ToastContent): number {
  const needsAttention = action !== undefined || detail !== undefined || tone === "error";
  return needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

/** Shows one toast at a time. A native sheet covers the toast, so close the sheet first. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (content === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      [content.message, content.detail].filter(Boolean).join(". ")
    );
    const timer = setTimeout(() => setContent(null), getDurationMs(content));
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content !== null && <Toast content={content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, "useShowToast", "ToastProvider");
}
