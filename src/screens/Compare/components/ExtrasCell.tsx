import { useTranslation } from "react-i18next";
import { TextButton } from "../../../components/ui/TextButton";
import { useSheet } from "../../../hooks/useSheet";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import { ExtrasSheet } from "./ExtrasSheet";

export function ExtrasCell({ column: { academyName, entry } }: { column: ComparisonColumn }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const hasExtras = entry.addedExtras.length > 0;
  return (
    <>
      <TextButton
        icon={hasExtras ? "create-outline" : "add"}
        label={t(hasExtras ? "common.edit" : "compare.extras.add")}
        aria-label={t("compare.extras.label", { name: academyName })}
        onPress={sheet.open}
      />
      <ExtrasSheet {...sheet.props} academyName={academyName} entry={entry} />
    </>
  );
}
