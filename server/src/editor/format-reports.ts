import type { ReportReason } from "@akin/contract";

import type { ReportGroup } from "../reports/report-repository";
import { formatTable } from "./terminal-output";

export function formatReportGroups(groups: ReportGroup[]): string {
  if (groups.length === 0) {
    return "No open reports.";
  }
  return formatTable<ReportGroup>(
    [
      { header: "Suggestion", getLines: (group) => [group.suggestion] },
      { header: "Sense", width: 40, getLines: (group) => [group.senseId, describeSense(group)] },
      { header: "Reports", getLines: (group) => [String(group.reportCount)] },
      { header: "Installs", getLines: (group) => [String(group.installCount)] },
      { header: "Reasons", getLines: (group) => describeReasons(group.reasonCounts) },
      {
        header: "Comments",
        width: 36,
        getLines: (group) => group.comments.map((comment) => `- ${comment}`),
      },
    ],
    groups
  );
}

function describeSense({ headword, gloss }: ReportGroup): string {
  return headword === null ? "(no longer in the index)" : `${headword}: ${gloss}`;
}

function describeReasons(reasonCounts: Partial<Record<ReportReason, number>>): string[] {
  return Object.entries(reasonCounts).map(([reason, count]) => `${count} ${reason}`);
}
