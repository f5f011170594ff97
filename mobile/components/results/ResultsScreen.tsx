import { type ReactElement, useState } from "react";

import { useNavigationHistory } from "../../contexts/NavigationHistoryContext";
import { useServices } from "../../contexts/ServicesContext";
import { useLookup } from "../../hooks/useLookup";
import { Screen } from "../screen/Screen";
import { LookupError } from "./LookupError";
import { NavigationHistoryBar } from "./NavigationHistoryBar";
import { NoResults } from "./NoResults";
import { QueryHeader } from "./QueryHeader";
import { ResultsList } from "./ResultsList";
import { ResultsTopBar } from "./ResultsTopBar";

interface ResultsScreenProps {
  query: string;
  /** Undefined for a deep link. */
  entryId: string | undefined;
}

export function ResultsScreen({ query, entryId }: ResultsScreenProps): ReactElement {
  const { createId } = useServices();
  const [entry] = useState(() => ({ id: entryId ?? createId(), text: query }));
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);
  const navigationHistory = useNavigationHistory(entry);
  const lookup = useLookup(entry.text, entry.id);

  const result = lookup.status === "success" ? lookup.data : null;
  const isUnknownTerm = result?.senses.length === 0;
  // The list mounts with the screen, so that the response only has to add rows.
  const hasList = lookup.status !== "error" && !isUnknownTerm;

  return (
    <Screen>
      <ResultsTopBar
        term={query}
        isTitleVisible={hasList && isHeaderCollapsed}
        canSave={!isUnknownTerm}
      />
      {lookup.status === "error" && (
        <>
          <QueryHeader term={query} />
          <LookupError errorKind={lookup.errorKind} onRetry={lookup.retry} />
        </>
      )}
      {isUnknownTerm && <NoResults query={query} onSelectTerm={navigationHistory.replaceLookup} />}
      {hasList && (
        <ResultsList
          entry={entry}
          result={result}
          hasRemainderFailed={lookup.remainderStatus === "failed"}
          isHeaderCollapsed={isHeaderCollapsed}
          onRetry={lookup.retry}
          onSelectTerm={navigationHistory.pushLookup}
          onHeaderCollapsedChange={setIsHeaderCollapsed}
        />
      )}
      <NavigationHistoryBar navigationHistory={navigationHistory} />
    </Screen>
  );
}
