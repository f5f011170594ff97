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
import { ResultsSkeleton } from "./ResultsSkeleton";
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
  const hasSenses = result !== null && !isUnknownTerm;

  return (
    <Screen>
      <ResultsTopBar
        term={query}
        isTitleVisible={hasSenses && isHeaderCollapsed}
        canSave={!isUnknownTerm}
      />
      {result === null && <QueryHeader term={query} />}
      {lookup.status === "loading" && <ResultsSkeleton />}
      {lookup.status === "error" && (
        <LookupError errorKind={lookup.errorKind} onRetry={lookup.retry} />
      )}
      {isUnknownTerm && <NoResults query={query} onSelectTerm={navigationHistory.pushLookup} />}
      {hasSenses && (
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
