import { findInvitedChild } from "./invites";

it.each([
  ["정하준", ["준", "하준"], "하준"],
  ["정하준", ["하준", "준"], "하준"],
  ["정준", ["하준", "준"], "준"],
  ["정하준", ["하", "준"], undefined],
  ["정하준", ["지우"], undefined],
])("matches %s among %j to %s", (studentName, names, expectedName) => {
  const children = names.map((name) => ({ name }));

  expect(findInvitedChild(children, { studentName })?.name).toBe(expectedName);
});
