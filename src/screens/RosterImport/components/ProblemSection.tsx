import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";

const PAGE_SIZE = 5;
const MAX_QUOTE_LENGTH = 20;

function quoteText(text: string): string {
  return text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text;
}

/** The cells that could not be read, and the rows that hold no student. */
export function ProblemSection({ students, skippedRows }: Schemas["RosterImportPreview"]) {
  const { t } = useTranslation();
  const unreadCells = students.flatMap(({ rowNumber, name, unreadCells: cells }) =>
    cells.map(({ field, text }) => ({
      rowNumber,
      text: name,
      tile: { icon: "alert-circle", tone: "warning" } as const,
      caption: t(`rosterImport.problem.${field === "note" ? "noteTooLong" : "unreadCell"}`, {
        field: t(`rosterImport.field.${field}`),
        text: quoteText(text),
      }),
    })),
  );
  const rowsWithoutStudent = skippedRows.flatMap(({ reason, ...row }) =>
    reason === "alreadyOnRoster"
      ? []
      : {
          ...row,
          tile: { icon: "remove-circle", tone: "neutral" } as const,
          caption: t(`rosterImport.problem.${reason}`),
        },
  );
  const problems = [...unreadCells, ...rowsWithoutStudent];
  if (problems.length === 0) return null;

  return (
    <Section title={t("rosterImport.problem.title", { count: problems.length })}>
      <Card variant="list">
        <ExpandableList
          items={problems}
          pageSize={PAGE_SIZE}
          renderItem={({ rowNumber, text, tile, caption }, index) => (
            <ListRow
              key={index}
              leading={<IconTile size={36} {...tile} />}
              title={t("rosterImport.problem.row", { rowNumber, text: quoteText(text) })}
              caption={caption}
            />
          )}
        />
      </Card>
    </Section>
  );
}
