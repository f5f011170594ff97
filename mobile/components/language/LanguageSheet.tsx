import { LANGUAGE_NAMES, type LanguageCode } from "@akin/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useSettings } from "../../contexts/SettingsContext";
import { useChangeSettings } from "../../hooks/useChangeSettings";
import { RadioList } from "../controls/RadioList";
import { Sheet } from "../sheet/Sheet";
import { SheetHeader } from "../sheet/SheetHeader";

export function LanguageSheet(): ReactElement {
  const { settings } = useSettings();
  const changeSettings = useChangeSettings();

  function selectLanguage(targetLang: LanguageCode): void {
    router.back();
    void changeSettings({ targetLang });
  }

  return (
    <Sheet>
      <SheetHeader title="Translate to" />
      <RadioList
        label="Language"
        optionLabels={LANGUAGE_NAMES}
        value={settings.targetLang}
        onChange={selectLanguage}
      />
    </Sheet>
  );
}
