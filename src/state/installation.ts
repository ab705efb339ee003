import { randomUUID } from "expo-crypto";
import { createPersistedStore } from "./createPersistedStore";

const useInstallationStore = createPersistedStore<{ installationId: string | null }>(
  { name: "installation", version: 1 },
  { installationId: null },
);

/** Outlives a sign-out, so that the server gives this phone its own sign-in allowance next time. */
export function getInstallationId(): string {
  const installationId = useInstallationStore.getState().installationId ?? randomUUID();
  useInstallationStore.setState({ installationId });
  return installationId;
}
