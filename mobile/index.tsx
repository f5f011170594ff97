import { registerRootComponent } from "expo";

import { App } from "./components/app-shell/App";
import { getApiUrl } from "./constants/config";
import { createDeviceServices } from "./services/deviceServices";

const services = createDeviceServices(getApiUrl());

registerRootComponent(() => <App services={services} />);
