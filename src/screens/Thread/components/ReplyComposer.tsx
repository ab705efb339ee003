import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { fieldLimits } from "../../../api/fieldLimits";
import { TextField } from "../../../components/forms/TextField";
import { Button } from "../../../components/ui/Button";
import { Column, Row } from "../../../components/ui/Flex";
import { MIN_TOUCH_SIZE } from "../../../constants/theme";
import type { useReplyDraft } from "../useReplyDraft";

export function ReplyComposer({ draft }: { draft: ReturnType<typeof useReplyDraft> }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="flex-end">
      <Column fill>
        <TextField
          multiline
          isLabelHidden
          label={t("community.thread.text")}
          placeholder={t("community.thread.placeholder")}
          maxLength={fieldLimits.createReply.text}
          readOnly={draft.isSending}
          value={draft.text}
          onChange={draft.setText}
          style={styles.input}
        />
      </Column>
      <Button
        label={t("community.thread.send")}
        disabled={draft.isEmpty}
        onPress={draft.sendReply}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 120 } });
