import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { Button } from "../../../components/ui/Button";
import { Figure } from "../../../components/ui/Figure";
import { Column, Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { DASHED_BORDER, RADIUS, SPACE } from "../../../constants/theme";
import { useCorrectOwnScan } from "../../../hooks/api/useAttendance";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { showDialog } from "../../../state/dialog";
import { getOppositeKind } from "../../../utils/attendance/presence";
import { formatInstant } from "../../../utils/dates";
import { OutcomeLayout } from "./OutcomeLayout";

interface ScanResultProps {
  result: Schemas["ScanResult"];
  onClose: () => void;
}

export function ScanResult({ result, onClose }: ScanResultProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mutateAsync: correctScan, isSuccess: isCorrected } = useCorrectOwnScan();
  const { event } = result;
  const oppositeKind = getOppositeKind(event.kind);
  const kind = isCorrected ? oppositeKind : event.kind;
  const isDuplicate = result.isDuplicate && !isCorrected;
  const pushNote = t(
    isCorrected ? "attendance.scan.correctedNote" : "attendance.scan.recordedNote",
  );

  async function confirmAndCorrect() {
    const isConfirmed = await showDialog({
      title: t(`attendance.scan.correctionTitle.${oppositeKind}`),
      message: t("attendance.scan.correctionMessage"),
      confirmLabel: t("attendance.scan.correct"),
    });
    if (isConfirmed)
      await correctScan({ path: { eventId: event.id }, body: { kind: oppositeKind } });
  }

  return (
    <OutcomeLayout
      tile={PRESENCE_TILES[kind]}
      title={t(`attendance.scan.${isDuplicate ? "duplicate" : "recorded"}.${kind}`)}
      details={
        <>
          <Figure isCentered value={formatInstant(event.at, "time")} />
          <Text variant="secondary" color="textMuted" align="center">
            {result.academyName}
          </Text>
        </>
      }
    >
      <Row gap="sm" justify="center" style={styles.note}>
        <Icon
          name={isDuplicate ? "time-outline" : "notifications-outline"}
          size={17}
          color="textMuted"
        />
        <Text variant="secondary" weight="semiBold" color="textMuted">
          {isDuplicate ? t("attendance.scan.duplicateNote") : pushNote}
        </Text>
      </Row>
      <Column gap="xs">
        <Button label={t("common.confirm")} onPress={onClose} />
        {result.isCorrectable && !isCorrected && (
          <TextButton
            icon="swap-horizontal"
            label={t(`attendance.scan.correction.${oppositeKind}`)}
            onPress={confirmAndCorrect}
          />
        )}
      </Column>
    </OutcomeLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    ...DASHED_BORDER,
    padding: SPACE.md,
    borderRadius: RADIUS.input,
    borderColor: `${colors.textMuted}55`,
    backgroundColor: colors.background,
  },
}));
