import { useTranslation } from "react-i18next";
import { WorkbookRow } from "../billing/WorkbookExport";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { TransferRow } from "./TransferRow";

/** What an owner is offered before their academy account closes. */
export function BeforeClosingSection({ academyId }: { academyId: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t("ownership.closing.beforeClosing")}>
      <Card variant="list">
        <TransferRow academyId={academyId} />
        <WorkbookRow academyId={academyId} />
      </Card>
    </Section>
  );
}
