import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { UnavailableSheet } from "../components/sheet/UnavailableSheet";
import { ReportSheet } from "../components/report/ReportSheet";
import { reportParamsSchema } from "../utils/routeParams";

export default function ReportRoute(): ReactElement {
  const params = reportParamsSchema.safeParse(useLocalSearchParams()).data;
  return params === undefined ? <UnavailableSheet /> : <ReportSheet {...params} />;
}
