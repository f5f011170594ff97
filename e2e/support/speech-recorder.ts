import type { Page } from "playwright-core";

declare global {
  interface Window {
    spokenTexts: string[];
  }
}

/** Headless Chromium has no voices, so the page gets a speech engine that records its input. */
export async function installSpeechRecorder(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.spokenTexts = [];
    const voice = { voiceURI: "recorder", name: "Recorder", lang: "en-US" };
    const speechSynthesis = {
      getVoices: () => [voice],
      cancel: () => {},
      speak: ({ text, onstart }: { text: string; onstart: () => void }) => {
        window.spokenTexts.push(text);
        onstart();
      },
    };
    Object.defineProperty(window, "speechSynthesis", { value: speechSynthesis });
    // The browser's own utterance accepts only a voice that the browser created.
    Object.defineProperty(window, "SpeechSynthesisUtterance", { value: class {} });
  });
}

export function getSpokenTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.spokenTexts);
}
