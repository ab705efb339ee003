import { SkeletonBlock } from "../../../components/skeletons/Skeleton";
import { HeroCardShape, ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { RADIUS } from "../../../constants/theme";

export function DetailShape() {
  return (
    <>
      <SkeletonBlock width="25%" height={20} />
      <SkeletonBlock width="65%" height={28} />
      <SkeletonBlock width="50%" />
      <SkeletonBlock height={36} radius={RADIUS.pill} />
      <HeroCardShape />
      <ListCardShape rowCount={2} />
    </>
  );
}
