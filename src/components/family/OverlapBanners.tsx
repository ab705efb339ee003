import type { Child } from "../../types/household";
import type { Overlap } from "../../utils/family/classSessions";
import { describeOverlaps } from "../../utils/family/classSessionText";
import { Banner } from "../ui/Banner";

interface OverlapBannersProps {
  overlaps: Overlap[];
  /** The children on screen. With several, each sentence names its child. */
  shownChildren?: Child[];
}

export function OverlapBanners({ overlaps, shownChildren = [] }: OverlapBannersProps) {
  return describeOverlaps(overlaps, shownChildren).map((message) => (
    <Banner key={message} icon="alert-circle" tone="danger" message={message} />
  ));
}
