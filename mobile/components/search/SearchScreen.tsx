import { cleanQueryText, getQueryError, MAX_QUERY_LENGTH } from "@akin/contract";
import type { QueryErrorCode } from "@akin/contract";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, startTransition, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { CARD_GAP, SCREEN_MARGIN } from "../../constants/layout";
import { useStartLookup } from "../../contexts/NavigationHistoryContext";
import { useAutocomplete } from "../../hooks/useAutocomplete";
import { Logo } from "../icon/Logo";
import { FieldError } from "../message/FieldError";
import { Screen } from "../screen/Screen";
import { ScreenScrollView } from "../screen/ScreenScrollView";
import { ScreenTitle } from "../screen/ScreenTitle";
import { CompletionList } from "./CompletionList";
import { SearchField } from "./SearchField";
import { SearchShortcuts } from "./SearchShortcuts";

// The field clears once Results covers it, so that nothing changes during the transition.
const CLEAR_DELAY_MS = 500;

const QUERY_ERROR_MESSAGES: Record<QueryErrorCode, string> = {
  empty: "Type a word or expression to search for.",
  too_long: `Use at most ${MAX_QUERY_LENGTH} characters.`,
  invalid_characters: "Use only letters, spaces, hyphens and apostrophes.",
};

export function SearchScreen(): ReactElement {
  const { focusRequestId } = useLocalSearchParams<{ focusRequestId?: string }>();
  const [input, setInput] = useState("");
  const [status, setStatus] = useState<"editing" | "rejected" | "opened">("editing");
  const completions = useAutocomplete(input);
  const startLookup = useStartLookup();

  const errorCode = getQueryError(input);
  // An empty field is an error only after a submit; other errors show while the user types.
  const visibleErrorCode = errorCode === "empty" && status !== "rejected" ? null : errorCode;

  function changeInput(text: string): void {
    setInput(text);
    setStatus("editing");
  }

  useEffect(() => {
    if (status !== "opened") {
      return undefined;
    }
    // At a low priority, so that this covered screen does not delay the rows of Results.
    const timer = setTimeout(() => startTransition(() => changeInput("")), CLEAR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function openResults(text: string): void {
    Keyboard.dismiss();
    setStatus("opened");
    startLookup(text);
  }

  function submitInput(): void {
    if (errorCode === null) {
      openResults(cleanQueryText(input));
    } else {
      setStatus("rejected");
    }
  }

  return (
    <Screen>
      <ScreenTitle title="Akin" accessory={<Logo size={30} />} />
      <View style={styles.form}>
        <SearchField
          value={input}
          isInvalid={visibleErrorCode !== null}
          focusRequestId={focusRequestId}
          onChangeText={changeInput}
          onSubmit={submitInput}
        />
        {visibleErrorCode !== null && (
          <FieldError message={QUERY_ERROR_MESSAGES[visibleErrorCode]} />
        )}
      </View>
      <ScreenScrollView>
        {errorCode === "empty" && <SearchShortcuts onSelectTerm={openResults} />}
        {errorCode === null && (
          <CompletionList
            query={cleanQueryText(input)}
            completions={completions}
            onSelect={openResults}
            onInsert={changeInput}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP, gap: 10 },
});
