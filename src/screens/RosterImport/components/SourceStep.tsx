import { getStringAsync as readClipboard } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { fieldLimits } from "../../../api/fieldLimits";
import { TextField } from "../../../components/forms/TextField";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useReadRosterSheets } from "../../../hooks/api/useRosterImport";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useDeviceServices } from "../../../services/DeviceServices";
import { showErrorToast } from "../../../state/toast";
import { createImportSource, type ImportSource } from "../importSource";

const FILE_OPTIONS = {
  mimeTypes: [
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "text/csv",
    // Android reports a CSV file with either of these.
    "text/comma-separated-values",
    "application/vnd.ms-excel",
  ],
  maxSizeBytes: (fieldLimits.readRosterSheets.fileBase64 / 4) * 3,
};

interface SourceStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onRead: (source: ImportSource) => void;
}

export function SourceStep({ text, onChangeText, onRead }: SourceStepProps) {
  const { t } = useTranslation();
  const { filePicker } = useDeviceServices();
  const isOnline = useIsOnline();
  const readSheets = useReadRosterSheets();
  const hasText = text.trim() !== "";
  const isTooLong = text.length > fieldLimits.readRosterSheets.text;
  useDiscardGuard(hasText);

  async function readFile() {
    const file = await filePicker.pickFile(FILE_OPTIONS);
    if (!file) return;
    if (file.base64 === null) showErrorToast(t("rosterImport.source.fileTooLarge"));
    else
      onRead(
        createImportSource(file.name, await readSheets.mutateAsync({ fileBase64: file.base64 })),
      );
  }

  async function readText() {
    onRead(
      createImportSource(t("rosterImport.source.pasted"), await readSheets.mutateAsync({ text })),
    );
  }

  async function pasteClipboard() {
    const clipboardText = await readClipboard();
    if (clipboardText.trim() === "") showErrorToast(t("rosterImport.source.emptyClipboard"));
    else onChangeText(clipboardText);
  }

  const fileButton = (
    <Button
      icon="document-attach-outline"
      variant={hasText ? "dashed" : "filled"}
      label={t("rosterImport.source.chooseFile")}
      disabled={!isOnline}
      onPress={readFile}
    />
  );

  return (
    <StackScreen
      title={t("rosterImport.title")}
      footer={
        hasText && (
          <Button
            label={t("rosterImport.source.next")}
            disabled={!isOnline || isTooLong}
            onPress={readText}
          />
        )
      }
    >
      <ScrollContent>
        {!isOnline && (
          <Banner icon="cloud-offline-outline" message={t("rosterImport.source.offline")} />
        )}
        <Card gap="sm">
          <ListRow
            leading={<IconTile icon="grid" tone="success" />}
            title={t("rosterImport.source.file")}
            caption={t("rosterImport.source.limits")}
          />
          {fileButton}
        </Card>
        <Card gap="md">
          <TextField
            multiline
            autoCorrect={false}
            label={t("rosterImport.source.label")}
            placeholder={t("rosterImport.source.placeholder")}
            hint={t("rosterImport.source.hint")}
            error={isTooLong ? t("rosterImport.source.textTooLong") : undefined}
            value={text}
            onChange={onChangeText}
            style={styles.input}
          />
          {!hasText && (
            <Button
              variant="dashed"
              icon="clipboard-outline"
              label={t("rosterImport.source.fromClipboard")}
              onPress={pasteClipboard}
            />
          )}
        </Card>
        <Footnote>{t("rosterImport.source.note")}</Footnote>
      </ScrollContent>
    </StackScreen>
  );
}

// A long list scrolls inside the box.
const styles = StyleSheet.create({ input: { height: 140 } });
