import { createContext, useState, type PropsWithChildren, type ReactNode } from "react";

import { createDeviceData, type DeviceData } from "../storage/deviceData";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const DeviceDataContext = createContext<DeviceData | null>(null);

export function DeviceDataProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const [deviceData] = useState(() => createDeviceData(storage));
  return <DeviceDataContext value={deviceData}>{children}</DeviceDataContext>;
}

/** For the other data contexts and hooks; screens use those instead. */
export function useDeviceData(): DeviceData {
  return useRequiredContext(DeviceDataContext, "useDeviceData");
}
