import { useTranslation } from "react-i18next";
import { getUsableData } from "../../cache/getUsableData";
import { useChildLinks } from "../../hooks/api/useLinking";
import { SectionFallback } from "../layout/SectionFallback";
import { ListCardShape } from "../skeletons/SkeletonShapes";
import { Section } from "../ui/Section";
import { GuardianSection } from "./GuardianSection";
import { StudentPhoneSection } from "./StudentPhoneSection";
import type { ChildLinkProps } from "./types";

/** A child's paired phone and guardians. */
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
      <SectionFallback query={query} skeleton={<ListCardShape rowCount={2} />} />
    </Section>
  );
}
