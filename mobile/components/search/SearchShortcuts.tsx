import { router } from "expo-router";
import type { ReactElement } from "react";

import { useHistory } from "../../contexts/HistoryContext";
import { useSavedTerms } from "../../contexts/SavedTermsContext";
import { ActionRow } from "../card/ActionRow";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { Icon } from "../icon/Icon";
import { WelcomeCard } from "./WelcomeCard";

const RECENT_LOOKUP_COUNT = 10;

interface SearchShortcutsProps {
  onSelectTerm: (term: string) => void;
}

/** What Search shows while its field is empty. */
export function SearchShortcuts({ onSelectTerm }: SearchShortcutsProps): ReactElement {
  const { savedTerms } = useSavedTerms();
  const recentEntries = useHistory().entries.slice(0, RECENT_LOOKUP_COUNT);

  return (
    <>
      <Card>
        <ActionRow
          label="Saved terms"
          value={String(savedTerms.length)}
          leading={<Icon name="bookmark" color="primary" isFilled />}
          trailing={<Icon name="chevronRight" size={18} />}
          onPress={() => router.navigate("/saved")}
        />
      </Card>
      {recentEntries.length === 0 ? (
        <WelcomeCard onSelectTerm={onSelectTerm} />
      ) : (
        <Section title="Recent">
          <Card>
            {recentEntries.map(({ id, text }) => (
              <ActionRow
                key={id}
                testID="recent-row"
                label={text}
                leading={<Icon name="history" strokeWidth={1.75} />}
                onPress={() => onSelectTerm(text)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
