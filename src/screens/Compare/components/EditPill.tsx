import { Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { DASHED_BORDER, RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";

export function EditPill({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Row justify="center" style={styles.pill}>
      <Text variant="tag" color="primaryText" align="center" style={styles.text}>
        {text}
      </Text>
      <Icon name="pencil" size={11} color="primaryText" />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { flexShrink: 1 },
  pill: {
    ...DASHED_BORDER,
    alignSelf: "center",
    width: "96%",
    maxWidth: 88,
    minHeight: 32,
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
}));
