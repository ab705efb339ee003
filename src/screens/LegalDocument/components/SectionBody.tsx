import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";

const BULLET = "• ";

/** Renders each line of `body` as a paragraph, with a hanging indent after a bullet. */
export function SectionBody({ body }: { body: string }) {
  return (
    <Column gap="sm">
      {body.split("\n").map((line) => (
        <Row key={line} gap="sm" align="flex-start">
          {line.startsWith(BULLET) && (
            <Text aria-hidden color="textMuted">
              {BULLET.trim()}
            </Text>
          )}
          <Column fill>
            <Text selectable color="textMuted">
              {line.replace(BULLET, "")}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
