import { useTranslation } from "react-i18next";
import { Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { DASHED_BORDER, RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { useSheet } from "../../../hooks/useSheet";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import { formatHoursCell, UNKNOWN_VALUE } from "../../../utils/comparison/tableText";
import { HoursSheet } from "./HoursSheet";

export function HoursCell({ column }: { column: ComparisonColumn }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const { academyName, course, cost, entry } = column;
  if (!course)
    return (
      <Text variant="secondary" align="center">
        {UNKNOWN_VALUE}
      </Text>
    );

  const hoursText = cost.hours === null ? t("compare.hours.enter") : formatHoursCell(column);
  return (
    <>
      <Touchable
        aria-label={t("compare.hours.label", { name: academyName, hours: hoursText })}
        onPress={sheet.open}
      >
        <Row justify="center" style={styles.pill}>
          <Text variant="tag" color="primaryText" align="center">
            {hoursText}
          </Text>
          <Icon name="pencil" size={11} color="primaryText" />
        </Row>
      </Touchable>
      <HoursSheet {...sheet.props} academyName={academyName} course={course} entry={entry} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    ...DASHED_BORDER,
    alignSelf: "center",
    width: "96%",
    maxWidth: 76,
    minHeight: 32,
    gap: 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
}));
