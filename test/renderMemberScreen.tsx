import type { ComponentType } from "react";
import { OWNER_MEMBERSHIP } from "../dev/fakeApi/routes/director";
import { cacheMemberships } from "../src/hooks/api/useMemberships";
import { renderMemberLayout } from "../src/navigation/MemberLayout";
import { renderScreen } from "./renderScreen";
import { signInAs, testEnvironment } from "./testEnvironment";

/** `renderScreen` for a screen that calls useCurrentAcademy, signed in with `membership`. */
export function renderMemberScreen(
  Screen: ComponentType,
  params?: object,
  membership = OWNER_MEMBERSHIP,
) {
  const memberships = [membership];
  testEnvironment.api.handlers.listMemberships = () => ({ memberships, verification: null });
  cacheMemberships(signInAs("director").userId, memberships);
  return renderScreen((props) => renderMemberLayout({ children: <Screen {...props} /> }), params);
}
