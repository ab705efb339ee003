import { useTranslation } from "react-i18next";
import type { PriceSelection } from "../../api/academies";
import { useFavorites } from "../../hooks/api/useFavorites";
import { useNotificationPrompt } from "../../hooks/device/useNotificationPrompt";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { useDeviceServices } from "../../services/DeviceServices";
import { showSuccessToast } from "../../state/toast";
import { PendingTag } from "../edits/PendingTag";
import { Row } from "../ui/Flex";
import { IconButton } from "../ui/IconButton";

interface FavoriteButtonProps {
  academy: { id: string; name: string };
  /** The filters that chose the price on screen, which the favorite keeps. */
  priceSelection?: PriceSelection;
}

export function FavoriteButton({ academy, priceSelection }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const requireSignIn = useRequireSignIn();
  const promptForNotifications = useNotificationPrompt();
  const { favorites, addFavorite, removeFavorite } = useFavorites();
  const favorite = favorites.find(({ id }) => id === academy.id);

  async function signInAndAdd() {
    if (!(await requireSignIn())) return;
    haptics.play("selection");
    addFavorite(academy, priceSelection);
    showSuccessToast(t("favorites.added"));
    await promptForNotifications("favorite");
  }

  function removeWithUndo() {
    removeFavorite(academy);
    showSuccessToast(t("favorites.removed"), {
      label: t("common.undo"),
      onPress: () => addFavorite(academy, favorite?.priceSelection),
    });
  }

  if (!favorite)
    return <IconButton icon="heart-outline" label={t("favorites.add")} onPress={signInAndAdd} />;
  return (
    <Row>
      {favorite.hasPendingEdit && <PendingTag />}
      <IconButton
        icon="heart"
        color="dangerText"
        label={t("favorites.remove")}
        onPress={removeWithUndo}
      />
    </Row>
  );
}
