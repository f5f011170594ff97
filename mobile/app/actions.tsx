import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { UnavailableSheet } from "../components/sheet/UnavailableSheet";
import { ActionsSheet } from "../components/suggestion-actions/ActionsSheet";
import { actionsParamsSchema } from "../utils/routeParams";

export default function ActionsRoute(): ReactElement {
  const params = actionsParamsSchema.safeParse(useLocalSearchParams()).data;
  return params === undefined ? <UnavailableSheet /> : <ActionsSheet {...params} />;
}
