import { useTranslation } from "react-i18next";
import { TabScreen } from "../../components/layout/TabScreen";
import { useNow } from "../../hooks/useNow";
import { formatInstant } from "../../utils/dates";

export function StudentHomeScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.MyFamily")} subtitle={formatInstant(useNow(), "monthDayWeekday")} />
  );
}
