import { RADIUS } from "../../constants/theme";
import { SkeletonBlock } from "../skeletons/Skeleton";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";

/** The skeleton of `cardCount` AcademyCards. */
export function AcademyCardShapes({ cardCount = 4 }: { cardCount?: number }) {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} gap="md">
      <Row gap="md" align="flex-start">
        <SkeletonBlock width={40} height={40} radius={RADIUS.input} />
        <Column fill gap="sm">
          <SkeletonBlock width="60%" height={18} />
          <SkeletonBlock width="45%" height={12} />
        </Column>
        <SkeletonBlock width={64} height={32} radius={RADIUS.pill} />
      </Row>
      <Row justify="space-between">
        <SkeletonBlock width="40%" height={20} />
        <SkeletonBlock width="30%" height={20} />
      </Row>
    </Card>
  ));
}
