import { SkeletonBlock } from "../../../components/skeletons/Skeleton";
import { TextCardShapes } from "../../../components/skeletons/SkeletonShapes";
import { Column, Row } from "../../../components/ui/Flex";
import { RADIUS } from "../../../constants/theme";
import { INQUIRY_STAGES } from "../../../utils/inquiries";

export function BoardShape() {
  return (
    <>
      <Row gap="sm">
        {INQUIRY_STAGES.map((stage) => (
          <Column key={stage} fill>
            <SkeletonBlock height={36} radius={RADIUS.pill} />
          </Column>
        ))}
      </Row>
      <TextCardShapes />
    </>
  );
}
