import { useTranslation } from "react-i18next";
import { StepHeading } from "../../components/account/StepHeading";
import { SupportContactCard } from "../../components/account/SupportContactCard";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Footnote } from "../../components/ui/Footnote";

export function SupportScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("support.title")}>
      <ScrollContent>
        <StepHeading title={t("support.heading")} message={t("support.message")} />
        <SupportContactCard />
        <Footnote>{t("support.academyHint")}</Footnote>
        <Footnote icon="call-outline">{t("support.emergencyHint")}</Footnote>
      </ScrollContent>
    </StackScreen>
  );
}
