import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Footnote } from "../../../components/ui/Footnote";
import { formatDate } from "../../../utils/dates";

interface SourceNoteProps {
  source: NonNullable<Schemas["Academy"]["courseSource"]>;
  date: string | null;
}

export function SourceNote({ source, date }: SourceNoteProps) {
  const { t } = useTranslation();
  const sourceName = t(`academyDetail.source.${source}`);
  return (
    <Footnote icon="document-text-outline">
      {date
        ? t("academyDetail.sourceWithDate", {
            source: sourceName,
            date: formatDate(date, "fullDate"),
          })
        : sourceName}
    </Footnote>
  );
}
