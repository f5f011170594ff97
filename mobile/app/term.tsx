import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NotFoundScreen } from "../components/app-shell/NotFoundScreen";
import { TermDetailScreen } from "../components/term-detail/TermDetailScreen";
import { termParamsSchema } from "../utils/routeParams";

export default function TermRoute(): ReactElement {
  const params = termParamsSchema.safeParse(useLocalSearchParams()).data;
  return params === undefined ? <NotFoundScreen /> : <TermDetailScreen {...params} />;
}
