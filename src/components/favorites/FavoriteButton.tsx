import { useTranslation } from "react-i18next";
import { useFavorites } from "../../hooks/api/useFavorites";
import { useNotificationPrompt } from "../../hooks/device/useNotificationPrompt";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { useDeviceServices } from "../../services/DeviceServices";
import { showSuccessToast } from "../../state/toast";
import { PendingTag } from "../edits/PendingTag";
import { Row } from "../ui/Flex";
import { IconButton } from "../ui/IconButton";

export function FavoriteButton({ academy }: { academy: { id: string; name: string } }) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const requireSignIn = useRequireSignIn();
  const promptForNotifications = useNotificationPrompt();
  const { favorites, setFavorite } = useFavorites();
  const favorite = favorites.find(({ id }) => id === academy.id);

  async function addFavorite() {
    if (!(await requireSignIn())) return;
    haptics.play("selection");
    setFavorite(academy, true);
    showSuccessToast(t("favorites.added"));
    await promptForNotifications("favorite");
  }

  function removeFavorite() {
    setFavorite(academy, false);
    showSuccessToast(t("favorites.removed"), {
      label: t("common.undo"),
      onPress: () => setFavorite(academy, true),
    });
  }

  if (!favorite)
    return <IconButton icon="heart-outline" label={t("favorites.add")} onPress={addFavorite} />;
  return (
    <Row>
      {favorite.hasPendingEdit && <PendingTag />}
      <IconButton
        icon="heart"
        color="dangerText"
        label={t("favorites.remove")}
        onPress={removeFavorite}
      />
    </Row>
  );
}
