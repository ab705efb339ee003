import { useTranslation } from "react-i18next";
import { getUsableData } from "../../cache/getUsableData";
import { useChildLinks } from "../../hooks/useLinking";
import { Skeleton } from "../skeletons/Skeleton";
import { ListCardShape } from "../skeletons/SkeletonShapes";
import { Banner } from "../ui/Banner";
import { Section } from "../ui/Section";
import { TextButton } from "../ui/TextButton";
import { GuardianSection } from "./GuardianSection";
import { StudentPhoneSection } from "./StudentPhoneSection";
import type { ChildLinkProps } from "./types";

/** A child's paired phones and guardians. */
export function LinkingSections({ child }: Pick<ChildLinkProps, "child">) {
  const { t } = useTranslation();
  const query = useChildLinks(child.id);
  const links = getUsableData(query);

  if (links) {
    return (
      <>
        <StudentPhoneSection child={child} links={links} />
        <GuardianSection child={child} links={links} />
      </>
    );
  }
  return (
    <Section title={t("linking.title")}>
      {query.error ? (
        <Banner
          icon="cloud-offline-outline"
          message={t("common.loadFailed")}
          action={<TextButton label={t("common.tryAgain")} onPress={query.refetch} />}
        />
      ) : (
        <Skeleton>
          <ListCardShape rowCount={2} />
        </Skeleton>
      )}
    </Section>
  );
}
