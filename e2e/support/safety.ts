import { expect } from "@playwright/test";
import type { AppDriver } from "./AppDriver";
import type { ServerDriver } from "./ServerDriver";

export function getPlayingSound({ page }: AppDriver) {
  return page.evaluate(() => window.preview.simulation.getState().playingSound);
}

export async function holdToStopAlarm(app: AppDriver, name = "Press and hold to stop") {
  await app.page.getByRole("button", { name }).hover();
  await app.page.mouse.down();
  await expect(app.page.getByRole("button", { name })).toBeHidden();
  await app.page.mouse.up();
}

/** Creates a family whose guardians have `displayNames` and a phone number each. */
export async function createCallableFamily(server: ServerDriver, displayNames: string[]) {
  const family = await server.createFamily();
  const path = { childId: family.child.id };
  for (const [index, displayName] of displayNames.entries()) {
    const guardian = index === 0 ? family.parent : await server.createUser("parent");
    const body = { displayName, phone: `0101234567${index}` };
    await server.callApi(guardian, "updateProfile", { body });
    if (guardian === family.parent) continue;
    const invite = await server.callApi(family.parent, "issueGuardianInvite", { path });
    await server.callApi(guardian, "acceptGuardianInvite", { body: invite });
  }
  return family;
}

/** Creates a family whose student has sounded the alarm, with a share that has no position yet. */
export async function createAlarmedFamily(server: ServerDriver) {
  const family = await server.createFamily();
  const alarmId = crypto.randomUUID();
  await server.callApi(family.student, "giveLocationConsent", {});
  const { share } = await server.callApi(family.student, "sendAlarmAlert", {
    body: { id: alarmId, elapsedSeconds: 60, hasLocationAccess: true },
  });
  if (!share) throw new Error("sendAlarmAlert returned no share for a student with consent");
  return { ...family, alarmId, shareId: share.id };
}
