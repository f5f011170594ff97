import { normalizeQuery, TRANSLATION_SEPARATOR, type LanguageCode } from "@akin/contract";
import { useQuery } from "@tanstack/react-query";

import { useDeviceData } from "../contexts/DeviceDataContext";
import { useServices } from "../contexts/ServicesContext";
import { toRequestState, type RequestState } from "./requestState";

/** Returns the translations of `term`, best first. Cached ones are returned without a request. */
export function useTranslation(term: string, targetLang: LanguageCode): RequestState<string[]> {
  const { api } = useServices();
  const { translationCache } = useDeviceData();
  const cacheKey = `${targetLang}/${normalizeQuery(term)}`;

  async function fetchTranslations(): Promise<string[]> {
    const cachedText = await translationCache.get(cacheKey);
    if (cachedText !== null) {
      return cachedText.split(TRANSLATION_SEPARATOR);
    }
    const translation = await api.getTranslation(term, targetLang);
    if (translation === null) {
      return [];
    }
    void translationCache.set(cacheKey, translation.text);
    return translation.text.split(TRANSLATION_SEPARATOR);
  }

  return toRequestState(
    useQuery({ queryKey: ["translation", cacheKey], queryFn: fetchTranslations })
  );
}
