import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { Text } from "../ui/Text";

export function ReportTextCard({ body, isAiDraft }: Pick<Schemas["Report"], "body" | "isAiDraft">) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Text selectable>{body}</Text>
      {isAiDraft && <Footnote icon="sparkles-outline">{t("reports.aiDisclosure")}</Footnote>}
    </Card>
  );
}
