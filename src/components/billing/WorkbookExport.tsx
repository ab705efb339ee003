import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../constants/theme";
import { useWorkbookExport } from "../../hooks/api/useWorkbook";
import { useColors } from "../../hooks/useColors";
import { IconButton } from "../ui/IconButton";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

export function WorkbookRow({ academyId }: { academyId: string }) {
  const { t } = useTranslation();
  const { confirmAndExport, isExporting } = useWorkbookExport(academyId);
  return (
    <ListRow
      leading={<IconTile icon="download" tone="success" />}
      title={t("billing.workbook.title")}
      caption={t(isExporting ? "billing.workbook.progress" : "billing.workbook.caption")}
      onPress={confirmAndExport}
    />
  );
}

export function WorkbookButton({ academyId }: { academyId: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { confirmAndExport, isExporting } = useWorkbookExport(academyId);
  return isExporting ? (
    <ActivityIndicator
      aria-label={t("billing.workbook.progress")}
      color={colors.primaryText}
      style={styles.progress}
    />
  ) : (
    <IconButton
      icon="download-outline"
      label={t("billing.workbook.title")}
      onPress={confirmAndExport}
    />
  );
}

const styles = StyleSheet.create({ progress: { width: MIN_TOUCH_SIZE } });
