import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NoteSheet } from "../components/saved/NoteSheet";
import { UnavailableSheet } from "../components/sheet/UnavailableSheet";
import { useSavedTerms } from "../contexts/SavedTermsContext";
import { termParamsSchema } from "../utils/routeParams";

export default function NoteRoute(): ReactElement {
  const params = termParamsSchema.safeParse(useLocalSearchParams()).data;
  const { getSavedTerm } = useSavedTerms();
  const savedTerm = params && getSavedTerm(params.term);
  return savedTerm === undefined ? <UnavailableSheet /> : <NoteSheet savedTerm={savedTerm} />;
}
