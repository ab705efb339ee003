import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { Column } from "../ui/Flex";
import { Text } from "../ui/Text";

/** Renders nothing for a grade that is only a comment. */
export function ScoreBadge({ score, max }: Pick<Schemas["Grade"], "score" | "max">) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (score === null) return null;
  return (
    <Column align="center" style={styles.badge}>
      <Text variant="heading" color="primaryText" isTabular>
        {score}
      </Text>
      <Text variant="tag" weight="regular" color="primaryText">
        {t("grades.outOf", { max })}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 52,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.primarySoft,
  },
}));
