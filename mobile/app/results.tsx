import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NotFoundScreen } from "../components/app-shell/NotFoundScreen";
import { ResultsScreen } from "../components/results/ResultsScreen";
import { resultsParamsSchema } from "../utils/routeParams";

export default function ResultsRoute(): ReactElement {
  const params = resultsParamsSchema.safeParse(useLocalSearchParams()).data;
  if (params === undefined) {
    return <NotFoundScreen />;
  }
  // A deep link replaces the parameters of a Results screen that is already on top.
  const key = `${params.entryId}:${params.q}`;
  return <ResultsScreen key={key} query={params.q} entryId={params.entryId} />;
}
