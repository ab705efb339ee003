import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ROLE_TILES } from "../../constants/account";
import { useMemberships } from "../../hooks/api/useMemberships";
import { useSelectedMembership } from "../../state/memberships";
import { useSession } from "../../state/session";
import { switchMode, switchToAcademy } from "../../sync/modeSync";
import { SettingsRow } from "../account/SettingsRow";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Column } from "../ui/Flex";
import { IconTile } from "../ui/IconTile";
import { AcceptMemberInviteRow } from "./AcceptMemberInviteRow";
import { ModeOption } from "./ModeOption";

/** Chooses what an adult's third tab shows: their family, or one of their academies. */
export function ModeSwitcherSheet({ isOpen, onClose }: Pick<SheetProps, "isOpen" | "onClose">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAcademyMode = useSession()?.role === "director";
  const memberships = useMemberships().data?.memberships ?? [];
  const selectedMembership = useSelectedMembership(memberships);
  const hasAcademy = memberships.length > 0;

  function showHome(applyChoice: () => void) {
    onClose();
    applyChoice();
    navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
  }

  function openVerification() {
    showHome(() => switchMode("director"));
    navigation.navigate("Verification");
  }

  return (
    <Sheet title={t("members.switcher.title")} isOpen={isOpen} onClose={onClose}>
      <Column gap="sm" role="radiogroup" aria-label={t("members.switcher.title")}>
        <ModeOption
          isSelected={!isAcademyMode}
          leading={<IconTile {...ROLE_TILES.parent} />}
          title={t("tabs.MyFamily")}
          caption={t("domain.role.parent")}
          onPress={() => showHome(() => switchMode("parent"))}
        />
        {memberships.map((membership) => (
          <ModeOption
            key={membership.academy.id}
            isSelected={isAcademyMode && membership === selectedMembership}
            leading={<IconTile {...ROLE_TILES.director} />}
            title={membership.academy.name}
            caption={t(`members.role.${membership.role}`)}
            onPress={() => showHome(() => switchToAcademy(membership.academy.id))}
          />
        ))}
        {!hasAcademy && (
          <ModeOption
            isSelected={isAcademyMode}
            leading={<IconTile {...ROLE_TILES.director} />}
            title={t("tabs.MyAcademy")}
            caption={t("members.switcher.noAcademy")}
            onPress={() => showHome(() => switchMode("director"))}
          />
        )}
      </Column>
      <Column>
        <AcceptMemberInviteRow onOpen={onClose} />
        <SettingsRow
          icon="add"
          title={t(hasAcademy ? "members.switcher.verifyAnother" : "members.switcher.verifyFirst")}
          caption={t("members.switcher.verifyCaption")}
          onPress={openVerification}
        />
      </Column>
    </Sheet>
  );
}
