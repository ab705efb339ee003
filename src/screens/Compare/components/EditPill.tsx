import { Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { DASHED_BORDER, RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";

/** Longer text, such as "약 22시간", needs the whole width of a narrow column. */
const MAX_TEXT_LENGTH_WITH_ICON = 5;

/** Each word is its own Text, because Android also breaks Korean text inside a word. */
export function EditPill({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Row wrap justify="center" style={styles.pill}>
      {text.split(" ").map((word) => (
        <Text key={word} variant="tag" color="primaryText" align="center" style={styles.text}>
          {word}
        </Text>
      ))}
      {text.length <= MAX_TEXT_LENGTH_WITH_ICON && (
        <Icon name="pencil" size={11} color="primaryText" />
      )}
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
    alignContent: "center",
    columnGap: 3,
    paddingHorizontal: 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
}));
