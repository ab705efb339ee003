import type { ServerDriver, TestUser } from "./ServerDriver";

export async function createTwoGuardianFamily(server: ServerDriver) {
  const family = await server.createFamily();
  const path = { childId: family.child.id };
  const guardian = await server.createUser("parent", "하늘 아빠");
  const invite = await server.callApi(family.parent, "issueGuardianInvite", { path });
  await server.callApi(guardian, "acceptGuardianInvite", { body: invite });
  return { ...family, guardian };
}

export async function signInOnAnotherPhone(
  server: ServerDriver,
  user: TestUser,
  deviceName: string,
) {
  const { token } = await server.postDevRoute<{ token: string }>("/sessions", { userId: user.id });
  const phone = { ...user, token };
  await server.callApi(phone, "setDeviceName", { body: { deviceName } });
  return phone;
}
