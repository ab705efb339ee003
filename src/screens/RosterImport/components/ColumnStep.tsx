import { useTranslation } from "react-i18next";
import { enumValues } from "../../../api/enumValues";
import type { Schemas } from "../../../api/types";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { Footnote } from "../../../components/ui/Footnote";
import { usePreviewRosterImport } from "../../../hooks/api/useRosterImport";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import { assignField, listSampleCells } from "../../../utils/roster/importTable";
import type { ImportSource } from "../importSource";
import { useStepBack } from "../useStepBack";
import { ColumnRow } from "./ColumnRow";

interface ColumnStepProps {
  source: ImportSource;
  onChange: (source: ImportSource) => void;
  onPreview: (preview: Schemas["RosterImportPreview"]) => void;
  onBack: () => void;
}

export function ColumnStep({ source, onChange, onPreview, onBack }: ColumnStepProps) {
  const { t } = useTranslation();
  const previewImport = usePreviewRosterImport();
  const fieldSheet = useRecordSheet<number>();
  // A preview must describe the table that is on screen.
  const isLocked = previewImport.isPending;
  useStepBack(() => {
    if (!isLocked) onBack();
  });

  const { sheet, sheets, oversizedSheetNames } = source;
  const { table, titleRowCount } = sheet;
  const columns = table.columns.map(({ heading, field }, index) => ({
    index,
    field,
    title: heading || t("rosterImport.columns.untitled", { number: index + 1 }),
    samples: listSampleCells(table, index),
  }));
  const openColumn = columns.find(({ index }) => index === fieldSheet.record);
  const nameColumn = columns.find(({ field }) => field === "name");
  const count = table.rows.filter(({ cells }) => !nameColumn || cells[nameColumn.index]).length;

  function changeSheet(nextSheet = sheet) {
    if (!isLocked) onChange({ ...source, sheet: nextSheet });
  }

  return (
    <StackScreen
      title={t("rosterImport.columns.title")}
      footer={
        <Button
          label={
            nameColumn
              ? t("rosterImport.columns.submit", { count })
              : t("rosterImport.columns.needsName")
          }
          disabled={!nameColumn}
          onPress={async () => onPreview(await previewImport.mutateAsync(table))}
        />
      }
    >
      <ScrollContent>
        <Footnote>{`${source.label} · ${t("roster.titleWithCount", { count })}`}</Footnote>
        {oversizedSheetNames.length > 0 && (
          <Banner
            icon="alert-circle"
            message={t("rosterImport.columns.oversized", { names: oversizedSheetNames.join(", ") })}
          />
        )}
        {sheets.length > 1 && (
          <ChipSelect
            layout="scroll"
            label={t("rosterImport.columns.sheet")}
            options={sheets.map(({ name }) => ({ value: name, label: name }))}
            value={sheet.name}
            onChange={(sheetName) => changeSheet(sheets.find(({ name }) => name === sheetName))}
          />
        )}
        <Card variant="list">
          {columns
            .filter(({ samples }) => samples.length > 0)
            .map(({ index, ...column }) => (
              <ColumnRow key={index} onPress={() => fieldSheet.open(index)} {...column} />
            ))}
        </Card>
        {titleRowCount > 0 && (
          <Footnote>{t("rosterImport.columns.titleRows", { count: titleRowCount })}</Footnote>
        )}
      </ScrollContent>
      {openColumn && (
        <OptionSheet
          title={openColumn.title}
          options={enumValues.RosterImportField.map((value) => ({
            value,
            label: t(`rosterImport.field.${value}`),
          }))}
          value={openColumn.field}
          onChange={(field) =>
            changeSheet({ ...sheet, table: assignField(table, openColumn.index, field) })
          }
          {...fieldSheet.props}
        />
      )}
    </StackScreen>
  );
}
