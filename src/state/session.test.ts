import { restoreSession, useSessionStore } from "./session";

const session = { token: "token", userId: "user", role: "parent" };

function restoreFrom(storedValue) {
  const read = async () => JSON.stringify(storedValue);
  return restoreSession({ read, write: jest.fn(), clear: jest.fn() });
}

it("restores a session that was stored without hasExpired", async () => {
  await restoreFrom({ ...session, tokensToRevoke: ["earlier token"] });

  expect(useSessionStore.getState()).toMatchObject({
    session,
    hasExpired: false,
    tokensToRevoke: ["earlier token"],
  });
});

it("restores a revoked session as expired", async () => {
  await restoreFrom({ ...session, hasExpired: true, tokensToRevoke: [] });

  expect(useSessionStore.getState().hasExpired).toBe(true);
});
