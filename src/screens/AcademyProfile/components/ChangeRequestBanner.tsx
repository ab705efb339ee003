import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import { useDeleteListingChangeRequest } from "../../../hooks/api/useListingChanges";
import { showDialog } from "../../../state/dialog";

const STATUS_STYLES = {
  pending: { icon: "time", tone: "warning" },
  approved: { icon: "checkmark-circle", tone: "success" },
  rejected: { icon: "alert-circle", tone: "danger" },
} as const;

export function ChangeRequestBanner({ request }: { request: Schemas["ListingChangeRequest"] }) {
  const { t } = useTranslation();
  const deleteRequest = useDeleteListingChangeRequest();
  const { id, status, value, operatorNote } = request;
  const { icon, tone } = STATUS_STYLES[status];
  const isPending = status === "pending";

  async function confirmAndWithdraw() {
    const isConfirmed = await showDialog({
      title: t("listingChanges.withdrawTitle"),
      message: value,
      confirmLabel: t("listingChanges.withdraw"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRequest.mutateAsync(id);
  }

  return (
    <Banner
      icon={icon}
      tone={tone}
      message={t(`listingChanges.status.${status}`)}
      caption={operatorNote === null ? value : t("listingChanges.reason", { value, operatorNote })}
      action={
        <TextButton
          color={`${tone}Text`}
          label={t(isPending ? "listingChanges.withdraw" : "common.close")}
          onPress={isPending ? confirmAndWithdraw : () => deleteRequest.mutateAsync(id)}
        />
      }
    />
  );
}
