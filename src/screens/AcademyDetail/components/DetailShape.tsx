import { SkeletonBlock } from "../../../components/skeletons/Skeleton";
import { HeroCardShape, ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Column, Row } from "../../../components/ui/Flex";
import { RADIUS } from "../../../constants/theme";

export function DetailShape() {
  return (
    <>
      <Row gap="md">
        <SkeletonBlock width={56} height={56} radius={RADIUS.card} />
        <Column fill gap="sm">
          <SkeletonBlock width="30%" height={18} />
          <SkeletonBlock width="75%" height={26} />
          <SkeletonBlock width="60%" />
        </Column>
      </Row>
      <SkeletonBlock height={70} radius={RADIUS.card} />
      <SkeletonBlock height={36} radius={RADIUS.pill} />
      <HeroCardShape />
      <ListCardShape rowCount={2} />
    </>
  );
}
