import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Schemas } from "../../../api/types";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { Avatar } from "../../../components/ui/Avatar";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACE } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";
import { describeStatusSource, type RollCallStudent } from "../../../utils/attendance/rollCall";
import type { MarkStudent } from "../useMarkActions";

/** A narrower screen needs the avatar's space for the name. */
const MIN_AVATAR_SCREEN_WIDTH = 360;

interface RollCallRowProps extends RollCallStudent {
  displayName: string;
  namesakeLabel: string | undefined;
  isFuture: boolean;
  onMark: MarkStudent;
  onPress: (rosterEntryId: string) => void;
}

/** Takes the student's fields as props, because they keep their identity when the list is refreshed. */
export const RollCallRow = memo(function RollCallRow({
  displayName,
  namesakeLabel,
  isFuture,
  onMark,
  onPress,
  ...student
}: RollCallRowProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const absenceStatus = student.status === "excused" ? "excused" : "absent";
  const statuses: Schemas["MarkStatus"][] = isFuture
    ? ["excused"]
    : ["present", "late", absenceStatus];

  return (
    <Row gap="xs">
      <Touchable onPress={() => onPress(student.id)} style={styles.student}>
        {width >= MIN_AVATAR_SCREEN_WIDTH && <Avatar name={student.name} />}
        <Column fill>
          <Row wrap align="baseline" style={styles.name}>
            <Text weight="semiBold">{student.name}</Text>
            {namesakeLabel && <Text variant="caption">{namesakeLabel}</Text>}
          </Row>
          {/* One line in every state, so that a mark never moves the rows below. */}
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {student.isVisitor && `${t("rollCall.visitor.label")} · `}
            {describeStatusSource(student)}
          </Text>
        </Column>
      </Touchable>
      <Row role="radiogroup" aria-label={displayName} style={styles.buttons}>
        {statuses.map((status) => (
          <MarkButton
            key={status}
            status={status}
            isSelected={student.status === status}
            onPress={() => onMark(student, status)}
          />
        ))}
      </Row>
    </Row>
  );
});

interface MarkButtonProps {
  status: Schemas["MarkStatus"];
  isSelected: boolean;
  onPress: () => void;
}

function MarkButton({ status, isSelected, onPress }: MarkButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { tone } = PRESENCE_TILES[status];
  const colorStyle = isSelected
    ? { borderColor: colors[`${tone}Text`], backgroundColor: colors[`${tone}Soft`] }
    : { borderColor: colors.surface, backgroundColor: colors.neutralSoft };
  return (
    <Touchable
      role="radio"
      aria-label={t(`rollCall.mark.${status}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, colorStyle]}
    >
      <Text
        variant="tag"
        color={isSelected ? `${tone}Text` : "textMuted"}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t(`rollCall.mark.${status}`)}
      </Text>
      {/* "Excused" replaces "Absent" in the same button, so both take the width of the longer. */}
      {status === "absent" && (
        <Text
          aria-hidden
          variant="tag"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.widthSpacer}
        >
          {t("rollCall.mark.excused")}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  student: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: 10,
  },
  name: { columnGap: SPACE.xs },
  buttons: { gap: 2, marginRight: -SPACE.xs },
  button: {
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  widthSpacer: { height: 0, opacity: 0 },
});
