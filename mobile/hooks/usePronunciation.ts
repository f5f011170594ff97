import { useServices } from "../contexts/ServicesContext";
import { useSettings } from "../contexts/SettingsContext";
import { pronounceTerm, type PronunciationOutcome } from "../services/pronunciation";

export function usePronunciation(): { pronounce(term: string): Promise<PronunciationOutcome> } {
  const { speech } = useServices();
  const { speechRate } = useSettings().settings;
  return { pronounce: (term) => pronounceTerm(speech, term, speechRate) };
}
