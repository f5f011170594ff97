import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { usePersistedStore } from "../hooks/usePersistedStore";
import { createReportQueue, type ReportActions } from "../services/reportQueue";
import type { LoadStatus } from "../storage/persistedStore";
import type { Report } from "../storage/records";
import { useDeviceData } from "./DeviceDataContext";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

interface ReportsContextValue extends ReportActions {
  /** Newest first. */
  reports: Report[];
  loadStatus: LoadStatus;
}

const ReportsContext = createContext<ReportsContextValue | null>(null);

export function ReportsProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const deviceData = useDeviceData();
  const { value: reports, loadStatus } = usePersistedStore(deviceData.reports);
  const [queue] = useState(() => createReportQueue(services, deviceData));

  useEffect(() => queue.start(), [queue]);

  return (
    <ReportsContext value={{ reports, loadStatus, ...queue.actions }}>{children}</ReportsContext>
  );
}

export function useReports(): ReportsContextValue {
  return useRequiredContext(ReportsContext, "useReports");
}
