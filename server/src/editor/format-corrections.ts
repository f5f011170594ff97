import {
  type AuditedCorrection,
  CORRECTION_STATUS_DESCRIPTIONS,
  type SuggestionChange,
} from "../corrections/correction";
import { formatTable } from "./terminal-output";

export function describeChange(change: SuggestionChange): string {
  const subject = `${change.kind} "${change.term}"`;
  switch (change.kind) {
    case "block":
      return subject;
    case "remove":
      return `${subject} from ${change.senseId}`;
    case "add":
      return `${subject} to ${change.senseId} as ${change.relation}, ${change.register}, score ${change.score}`;
    case "respell":
      return `${subject} in ${change.senseId} as "${change.newTerm}"`;
    case "relabel": {
      const labels = [change.relation, change.register].filter((label) => label !== undefined);
      return `${subject} in ${change.senseId} as ${labels.join(", ")}`;
    }
  }
}

export function formatCorrections(corrections: AuditedCorrection[]): string {
  if (corrections.length === 0) {
    return "No corrections.";
  }
  return formatTable<AuditedCorrection>(
    [
      { header: "Id", getLines: ({ id }) => [String(id)] },
      { header: "Date", getLines: ({ createdAt }) => [createdAt.toISOString().slice(0, 10)] },
      { header: "Change", width: 48, getLines: ({ change }) => [describeChange(change)] },
      {
        header: "Status",
        width: 32,
        getLines: ({ status }) => [CORRECTION_STATUS_DESCRIPTIONS[status]],
      },
    ],
    corrections
  );
}
