import "@expo/metro-runtime";
import { App } from "@akin/mobile/components/app-shell/App";
import { createDeviceServices } from "@akin/mobile/services/deviceServices";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { getDevApiUrl } from "./devApiUrl";
import { PreviewApp } from "./preview/PreviewApp";

const services = createDeviceServices(getDevApiUrl());
const RootComponent = Platform.OS === "web" ? PreviewApp : App;

registerRootComponent(() => <RootComponent services={services} />);
