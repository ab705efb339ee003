import { useTranslation } from "react-i18next";
import { ListingLoader } from "../../components/listing/ListingLoader";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import type { ScreenProps } from "../../types/navigation";
import { ProfileForm } from "./components/ProfileForm";

export function AcademyProfileScreen({ route }: ScreenProps<"AcademyProfile">) {
  const { t } = useTranslation();
  return (
    <ListingLoader title={t("listing.profile.title")} skeleton={<TextCardShapes />}>
      {(listing) => <ProfileForm listing={listing} {...route.params} />}
    </ListingLoader>
  );
}
