import { restorePersistedStores } from "./createPersistedStore";
import { getInstallationId } from "./installation";

it("returns the same installationId after a restart", async () => {
  const installationId = getInstallationId();

  await restorePersistedStores();

  expect(getInstallationId()).toBe(installationId);
});
