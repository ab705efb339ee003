import { useTranslation } from "react-i18next";
import { formatInstant } from "../../utils/dates";
import { Banner } from "../ui/Banner";

export function CorrectionBanner({ correctedAt }: { correctedAt: string | null }) {
  const { t } = useTranslation();
  if (!correctedAt) return null;
  return (
    <Banner
      icon="create-outline"
      tone="secondary"
      message={t("inbox.correctedAt", { time: formatInstant(correctedAt, "monthDayTime") })}
    />
  );
}
