import type { ReactElement } from "react";

import { useSpellingAlternatives } from "../../hooks/useSpellingAlternatives";
import { TermChip } from "../button/TermChip";
import { StateMessage } from "../message/StateMessage";

interface NoResultsProps {
  query: string;
  onSelectTerm: (term: string) => void;
}

export function NoResults({ query, onSelectTerm }: NoResultsProps): ReactElement {
  const { alternatives, isLoading } = useSpellingAlternatives(query);
  const description =
    alternatives.length > 0 ? "Did you mean" : "Check the spelling, or try a shorter expression.";

  return (
    <StateMessage
      icon="searchX"
      title={`No suggestions for '${query}'`}
      description={isLoading ? "Looking for similar spellings…" : description}
    >
      {alternatives.map((term) => (
        <TermChip key={term} term={term} onPress={onSelectTerm} />
      ))}
    </StateMessage>
  );
}
