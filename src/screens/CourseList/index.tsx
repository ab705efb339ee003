import { useTranslation } from "react-i18next";
import { ListingLoader } from "../../components/listing/ListingLoader";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { CourseEditor } from "./components/CourseEditor";

export function CourseListScreen() {
  const { t } = useTranslation();
  return (
    <ListingLoader title={t("listing.courses.title")} skeleton={<TextCardShapes />}>
      {(listing) => <CourseEditor listing={listing} />}
    </ListingLoader>
  );
}
