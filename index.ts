import { registerRootComponent } from "expo";
import { createApp } from "./App";
import { getApiUrl } from "./src/constants/config";
import { createExpoServices } from "./src/services/createExpoServices";

registerRootComponent(createApp(createExpoServices(), { baseURL: getApiUrl() }));
