import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACE } from "../../constants/theme";
import { getHeadingWeight } from "../ui/DisplayHeading";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";

/** Below this window width, a full-size greeting wraps beside two buttons. */
const MIN_FULL_HEADING_WIDTH = 380;

function splitAfterFirstComma(title: string): string[] {
  const commaIndex = title.indexOf(", ");
  if (commaIndex === -1) return [title];
  return [title.slice(0, commaIndex + 1), title.slice(commaIndex + 1).trim()];
}

/** A title of at most two lines. A greeting wraps after its comma, never inside the name. */
export function TabHeading({ title }: { title: string }) {
  const isNarrow = useWindowDimensions().width < MIN_FULL_HEADING_WIDTH;
  const phrases = splitAfterFirstComma(title);
  const weight = getHeadingWeight(title);
  return (
    <Row wrap accessible role="heading" aria-label={title} style={styles.phrases}>
      {phrases.map((phrase, index) => (
        <Text
          key={index}
          variant="display"
          weight={weight}
          numberOfLines={phrases.length > 1 ? 1 : 2}
          style={isNarrow && styles.narrow}
        >
          {phrase}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  phrases: { columnGap: SPACE.sm },
  narrow: { fontSize: 22, lineHeight: 28 },
});
