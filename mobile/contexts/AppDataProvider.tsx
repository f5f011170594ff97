import type { PropsWithChildren, ReactNode } from "react";

import type { Services } from "../services/types";
import { DeviceDataProvider } from "./DeviceDataContext";
import { HistoryProvider } from "./HistoryContext";
import { ReportsProvider } from "./ReportsContext";
import { RequestProvider } from "./RequestProvider";
import { SavedTermsProvider } from "./SavedTermsContext";
import { ServicesContext } from "./ServicesContext";
import { SettingsProvider } from "./SettingsContext";

interface AppDataProviderProps extends PropsWithChildren {
  /** Must be the same object for the lifetime of the provider. */
  services: Services;
}

export function AppDataProvider({ services, children }: AppDataProviderProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <DeviceDataProvider>
        <RequestProvider>
          <SettingsProvider>
            <HistoryProvider>
              <SavedTermsProvider>
                <ReportsProvider>{children}</ReportsProvider>
              </SavedTermsProvider>
            </HistoryProvider>
          </SettingsProvider>
        </RequestProvider>
      </DeviceDataProvider>
    </ServicesContext>
  );
}
