import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { IconButton } from "../../../components/ui/IconButton";
import { useDeviceServices } from "../../../services/DeviceServices";
import { formatMoney } from "../../../utils/money";
import { formatPhone } from "../../../utils/phone";

interface ShareButtonProps {
  academy: Schemas["Academy"];
  course: Schemas["Course"] | null;
}

export function ShareButton({ academy, course }: ShareButtonProps) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();

  function shareAcademy() {
    const lines = [
      academy.name,
      course &&
        t(course.isRegular ? "academyDetail.sharedMonthlyPrice" : "academyDetail.sharedPrice", {
          course: course.name,
          amount: formatMoney(course.monthlyTotalKRW),
        }),
      academy.address,
      academy.phone && formatPhone(academy.phone),
    ];
    return systemApps.shareText(lines.filter(Boolean).join("\n"));
  }

  return (
    <IconButton icon="share-outline" label={t("academyDetail.share")} onPress={shareAcademy} />
  );
}
