import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "../App";
import { createExpoServices } from "../src/services/createExpoServices";
import { devApiConnection } from "./apiConnection";
import { setUpBrowserPreview } from "./browserPreview";
import { createBrowserServices } from "./createBrowserServices";
import { DevPanel } from "./panel/DevPanel";
import { addOfflineSwitch } from "./standIns/network";
import { addSampleMap } from "./standIns/sampleMap";

const isBrowser = Platform.OS === "web";
if (isBrowser) setUpBrowserPreview();

const services = isBrowser ? createBrowserServices() : createExpoServices();
const App = createApp(
  {
    ...services,
    mapHost: addSampleMap(services.mapHost),
    network: addOfflineSwitch(services.network),
  },
  devApiConnection,
);

registerRootComponent(() => (
  <DevPanel>
    <App />
  </DevPanel>
));
