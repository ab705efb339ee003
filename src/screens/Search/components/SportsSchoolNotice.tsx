import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";

export function SportsSchoolNotice() {
  const { t } = useTranslation();
  return (
    <Banner
      icon="information-circle-outline"
      message={t("search.sportsSchools.message")}
      caption={t("search.sportsSchools.caption")}
    />
  );
}
