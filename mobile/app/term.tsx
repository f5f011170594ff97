import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NotFoundScreen } from "../components/app-shell/NotFoundScreen";
import { TermDetailScreen } from "../components/term-detail/TermDetailScreen";
import { termParamsSchema } from "../utils/routeParams";

export default function TermRoute(): ReactElement {
  const params = termParamsSchema.safeParse(useLocalSearchParams()).data;
  if (params === undefined) {
    return <NotFoundScreen />;
  }
  // A deep link replaces the parameters of a Term detail screen that is already on top.
  return <TermDetailScreen key={`${params.term}:${params.tab}`} {...params} />;
}
