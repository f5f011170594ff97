import { router } from "expo-router";
import type { ReactElement } from "react";

import { REGISTER_COLORS } from "../../constants/labels";
import { useTermActions } from "../../hooks/useTermActions";
import type { ActionsParams, TermParams } from "../../utils/routeParams";
import { ActionRow } from "../card/ActionRow";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { Sheet } from "../sheet/Sheet";
import { SheetHeader } from "../sheet/SheetHeader";
import { AppText } from "../text/AppText";

// A native sheet covers the toast, so the sheet closes before the action runs.
function closeAndRun(action: () => Promise<void>): void {
  router.back();
  void action();
}

export function ActionsSheet({
  query,
  senseId,
  suggestion,
  register,
  relation,
}: ActionsParams): ReactElement {
  const { isSaved, saveLabel, copyTerm, pronounceTerm, toggleSaved } = useTermActions(suggestion);

  function openTermDetail(tab: TermParams["tab"]): void {
    router.replace({ pathname: "/term", params: { term: suggestion, tab } });
  }

  function openReport(): void {
    router.replace({ pathname: "/report", params: { query, senseId, suggestion } });
  }

  return (
    <Sheet>
      <SheetHeader title={suggestion}>
        <AppText variant="caption" color="onSurfaceVariant">
          <AppText variant="caption" font="italic" color={REGISTER_COLORS[register]}>
            {register}
          </AppText>
          {` · ${relation === "synonym" ? "synonym of" : "related to"} “${query}”`}
        </AppText>
      </SheetHeader>
      <Card>
        <ActionRow
          label="Copy"
          leading={<Icon name="copy" color="primary" />}
          onPress={() => closeAndRun(copyTerm)}
        />
        <ActionRow
          label="Pronounce"
          leading={<Icon name="speaker" color="primary" />}
          onPress={() => closeAndRun(pronounceTerm)}
        />
        <ActionRow
          label="Translations"
          leading={<Icon name="languages" color="primary" />}
          onPress={() => openTermDetail("translations")}
        />
        <ActionRow
          label="Examples"
          leading={<Icon name="quote" color="primary" />}
          onPress={() => openTermDetail("examples")}
        />
        <ActionRow
          label={saveLabel}
          leading={<Icon name="bookmark" color="primary" isFilled={isSaved} />}
          onPress={() => closeAndRun(toggleSaved)}
        />
      </Card>
      <Card>
        <ActionRow
          label="Report"
          isDestructive
          leading={<Icon name="flag" color="error" />}
          onPress={openReport}
        />
      </Card>
    </Sheet>
  );
}
