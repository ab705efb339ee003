import { RADIUS } from "../../constants/theme";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { SkeletonBlock } from "./Skeleton";

/** The shape of a card of ListRows. */
export function ListCardShape({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Card gap="xl">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={44} height={44} radius={RADIUS.input} />
          <Column fill gap="sm">
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="35%" height={12} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

/** The shape of a hero card whose chart or statistics are `bodyHeight` tall. */
export function HeroCardShape({ bodyHeight = 96 }: { bodyHeight?: number }) {
  return (
    <Card variant="hero" gap="lg">
      <SkeletonBlock width="35%" height={16} />
      <SkeletonBlock width="60%" height={38} />
      <SkeletonBlock height={bodyHeight} radius={RADIUS.input} />
    </Card>
  );
}

/** The shape of `cardCount` cards that each hold a title and a paragraph. */
export function TextCardShapes({ cardCount = 3 }: { cardCount?: number }) {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} gap="md">
      <SkeletonBlock width="40%" height={16} />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Card>
  ));
}
