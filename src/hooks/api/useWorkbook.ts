import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { exportRecords } from "../../api/workbook";
import { useDeviceServices } from "../../services/DeviceServices";
import { showDialog } from "../../state/dialog";
import { getSeoulDate } from "../../utils/dates";

export function useWorkbookExport(academyId: string) {
  const { t } = useTranslation();
  const { workbooks } = useDeviceServices();
  const { mutateAsync, isPending } = useMutation({ mutationFn: exportRecords });

  async function confirmAndExport() {
    const isConfirmed = await showDialog({
      title: t("billing.workbook.title"),
      message: t("billing.workbook.message"),
      confirmLabel: t("billing.workbook.confirm"),
    });
    if (!isConfirmed) return;
    const { base64 } = await mutateAsync(academyId);
    await workbooks.share({
      base64,
      fileName: t("billing.workbook.fileName", { date: getSeoulDate() }),
    });
  }

  return { confirmAndExport, isExporting: isPending };
}
