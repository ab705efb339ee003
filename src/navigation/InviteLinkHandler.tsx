import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDeviceServices } from "../services/DeviceServices";
import { parseInviteLink } from "../utils/roster/inviteLinks";

/** Mount this once navigation is ready: it handles the link that launched the app immediately. */
export function InviteLinkHandler() {
  const { links } = useDeviceServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      links.subscribe((url) => {
        const code = parseInviteLink(url);
        if (code) navigation.navigate("AcceptRosterInvite", { code });
      }),
    [links, navigation],
  );
  return null;
}
