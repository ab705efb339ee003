import { RADIUS } from "../../constants/theme";
import { SkeletonBlock } from "../skeletons/Skeleton";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";

/** The skeleton of `cardCount` AcademyCards. */
export function AcademyCardShapes({ cardCount = 4 }: { cardCount?: number }) {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} gap="lg">
      <Row gap="md" align="flex-start">
        <SkeletonBlock width={44} height={44} radius={RADIUS.input} />
        <Column fill gap="sm">
          <SkeletonBlock width="60%" height={18} />
          <SkeletonBlock width="45%" height={12} />
          <SkeletonBlock width="70%" height={20} />
        </Column>
      </Row>
      <Row justify="space-between">
        <SkeletonBlock width="40%" height={22} />
        <SkeletonBlock width={64} height={32} radius={RADIUS.pill} />
      </Row>
    </Card>
  ));
}
