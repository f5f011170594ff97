import * as Speech from "expo-speech";

import type { SpeechService } from "../types";

let resolvePreviousUtterance: (() => void) | undefined;

export const deviceSpeech: SpeechService = {
  async getVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map((voice) => ({ id: voice.identifier, language: voice.language }));
  },
  async speak(text, { voiceId, rate }) {
    // Both platforms queue utterances, so repeated taps would otherwise accumulate.
    await Speech.stop();
    // An utterance that is stopped before it starts may emit no event.
    resolvePreviousUtterance?.();
    return new Promise((resolve, reject) => {
      resolvePreviousUtterance = resolve;
      Speech.speak(text, {
        // Android passes this to `Locale(language)`, which does not parse a region as in "en-US".
        language: "en",
        voice: voiceId,
        // Android keeps the previous rate if none is passed.
        rate,
        // The app's own audio session is muted by the iOS silent switch.
        useApplicationAudioSession: false,
        onStart: resolve,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
};
