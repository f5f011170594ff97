import type { ApiClient } from "../api/client";
import type { KeyValueStorage } from "../storage/keyValueStorage";

export type Unsubscribe = () => void;

export interface Voice {
  id: string;
  /** A language tag such as "en-US". */
  language: string;
}

export interface SpeechService {
  getVoices(): Promise<Voice[]>;
  /**
   * Interrupts the current utterance and speaks `text` in English. Resolves once the utterance
   * starts or is interrupted. A synthesis failure rejects on Android and never settles on iOS.
   */
  speak(text: string, options: { voiceId: string; rate: number }): Promise<void>;
}

export interface ClipboardService {
  /** Rejects if the clipboard refuses `text`. */
  copyText(text: string): Promise<void>;
}

/** A hint only: true unless the device reports that it has no network at all. */
export interface NetworkService {
  getIsConnected(): Promise<boolean>;
  /** `listener` can receive the same value several times in a row. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateService {
  /** Calls `listener` each time the app returns from the background. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface DialogService {
  /** Requests confirmation of a destructive action. Resolves to false if the dialog is dismissed. */
  confirm(request: ConfirmRequest): Promise<boolean>;
}

export type HapticEffect = "longPress" | "selection" | "success" | "error";

export interface HapticsService {
  play(effect: HapticEffect): void;
}

/** Everything outside JavaScript that the app uses. The entry point supplies an implementation. */
export interface Services {
  api: ApiClient;
  storage: KeyValueStorage;
  speech: SpeechService;
  clipboard: ClipboardService;
  network: NetworkService;
  appState: AppStateService;
  dialogs: DialogService;
  haptics: HapticsService;
  /** Returns a random UUID. */
  createId(): string;
}
