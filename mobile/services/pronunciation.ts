import type { SpeechService, Voice } from "./types";
import { withTimeout } from "./withTimeout";

/** A broken speech engine neither lists its voices nor starts an utterance, and emits no error. */
export const SPEECH_TIMEOUT_MS = 5000;

const ENGLISH_LANGUAGE = /^eng?(?:[-_]|$)/i;
const AMERICAN_ENGLISH_LANGUAGE = /^en[-_]US/i;
// expo-speech exposes neither property, so both are read from the vendors' voice identifiers.
const NETWORK_VOICE_ID = /-network$/;
const NOVELTY_VOICE_ID = /^com\.apple\.(?:speech\.synthesis\.voice|eloquence)\./;

export type PronunciationOutcome = "spoken" | "unavailable";

/** Prefers an English voice that works offline and sounds natural, and among those en-US. */
export function selectEnglishVoice(voices: Voice[]): Voice | undefined {
  const englishVoices = voices.filter((voice) => ENGLISH_LANGUAGE.test(voice.language));
  const preferredVoices = englishVoices.filter(
    (voice) => !NETWORK_VOICE_ID.test(voice.id) && !NOVELTY_VOICE_ID.test(voice.id)
  );
  return (
    preferredVoices.find((voice) => AMERICAN_ENGLISH_LANGUAGE.test(voice.language)) ??
    preferredVoices.at(0) ??
    englishVoices.at(0)
  );
}

export async function pronounceTerm(
  speech: SpeechService,
  term: string,
  rate: number
): Promise<PronunciationOutcome> {
  try {
    // The list is read on every call: voices can be installed or removed while the app runs, and
    // iOS throws on the id of a removed voice.
    const voices = await withTimeout(speech.getVoices(), SPEECH_TIMEOUT_MS, []);
    const voice = selectEnglishVoice(voices);
    if (voice === undefined) {
      return "unavailable";
    }
    const outcome = speech.speak(term, { voiceId: voice.id, rate }).then(() => "spoken" as const);
    return await withTimeout<PronunciationOutcome>(outcome, SPEECH_TIMEOUT_MS, "unavailable");
  } catch {
    return "unavailable";
  }
}
