import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";
import { queryClient } from "../../src/cache/queryClient";
import type { DeviceNotification } from "../../src/services/notifications";
import { useSession } from "../../src/state/session";
import { devServer } from "../apiConnection";
import { useDeviceSimulation } from "../deviceSimulation";
import { PanelSection } from "./PanelSection";

const POLLING_INTERVAL_MS = 2000;

async function listRecentPushes(): Promise<DeviceNotification[]> {
  return (await devServer.get<DeviceNotification[]>("/pushes")).data;
}

/** Lists every account's recent pushes, and delivers the signed-in account's latest one to the app. */
export function PushSection() {
  const userId = useSession()?.userId;
  const { data: pushes = [] } = useQuery(
    { queryKey: ["devPushes"], queryFn: listRecentPushes, refetchInterval: POLLING_INTERVAL_MS },
    queryClient,
  );
  const latestPush = pushes.find(({ data }) => data.userId === userId);

  useEffect(() => {
    if (latestPush) useDeviceSimulation.setState({ receivedNotification: latestPush });
  }, [latestPush]);

  const tapButton = {
    label: "Tap my latest push",
    onPress: () => useDeviceSimulation.setState({ tappedNotification: latestPush }),
  };
  const lines = pushes.map(({ title, body }) => `${title}: ${body}`);
  return (
    <PanelSection
      title="Pushes"
      buttons={latestPush && Platform.OS === "web" ? [tapButton] : []}
      lines={lines.length > 0 ? lines : ["None sent yet"]}
    />
  );
}
