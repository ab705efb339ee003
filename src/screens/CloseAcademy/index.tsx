import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { BeforeClosingSection } from "../../components/ownership/BeforeClosingSection";
import { ClosingSummary } from "../../components/ownership/ClosingSummary";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { useCloseAcademyAccount, useClosingPreview } from "../../hooks/api/useOwnership";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { showDialog } from "../../state/dialog";
import { showSuccessToast } from "../../state/toast";
import { ClosingEffects } from "./components/ClosingEffects";

const SKELETON = (
  <>
    <HeroCardShape />
    <ListCardShape />
  </>
);

export function CloseAcademyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = useCurrentAcademy();
  const isOnline = useIsOnline();
  const query = useClosingPreview(id);
  const closeAccount = useCloseAcademyAccount();

  async function confirmAndClose() {
    const isConfirmed = await showDialog({
      title: t("ownership.closing.confirmTitle", { name }),
      message: t("ownership.closing.confirmMessage"),
      confirmLabel: t("ownership.closing.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await closeAccount.mutateAsync(id);
    showSuccessToast(t("ownership.closing.done"));
    navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
  }

  return (
    <StackScreen title={t("ownership.closing.title")}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={SKELETON}>
          {(preview) => (
            <>
              <ClosingSummary
                academyName={name}
                message={t("ownership.closing.summary")}
                preview={preview}
              />
              <BeforeClosingSection academyId={id} />
              <ClosingEffects preview={preview} />
              <Button
                tone="danger"
                label={t("ownership.closing.submit")}
                disabled={!isOnline}
                onPress={confirmAndClose}
              />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
