import { t } from "i18next";
import { Column } from "../../components/ui/Flex";
import { BuildingSection } from "./components/BuildingSection";
import { FactsSection } from "./components/FactsSection";
import { InstructorSection } from "./components/InstructorSection";
import { IntroductionSection } from "./components/IntroductionSection";
import { LocationSection } from "./components/LocationSection";
import { PersonalActions, type PersonalActionsProps } from "./components/PersonalActions";
import { QuestionSection } from "./components/QuestionSection";
import { ReviewSection } from "./components/ReviewSection";
import type { ScrollSection } from "./components/SectionScrollView";
import { TimetableSection } from "./components/TimetableSection";
import { TuitionSection, type TuitionSectionProps } from "./components/TuitionSection";

/** The sections that the listing has content for, in the order shown. */
export function listSections(props: TuitionSectionProps & PersonalActionsProps): ScrollSection[] {
  const { academy } = props;
  const { introduction, instructors, timetable } = academy;
  const sections = [
    {
      label: t("academyDetail.sections.tuition"),
      content: (
        <Column gap="md">
          <TuitionSection {...props} />
          <PersonalActions {...props} />
        </Column>
      ),
    },
    {
      label: t("academyDetail.sections.introduction"),
      content: introduction && <IntroductionSection introduction={introduction} />,
    },
    {
      label: t("academyDetail.sections.instructors"),
      content: instructors.length > 0 && <InstructorSection instructors={instructors} />,
    },
    {
      label: t("academyDetail.sections.timetable"),
      content: timetable.length > 0 && <TimetableSection slots={timetable} />,
    },
    {
      label: t("academyDetail.sections.location"),
      content: (
        <Column gap="md">
          <LocationSection academy={academy} />
          <BuildingSection academyId={academy.id} />
        </Column>
      ),
    },
    { label: t("community.reviews.title"), content: <ReviewSection academy={academy} /> },
    { label: t("community.questions.title"), content: <QuestionSection academy={academy} /> },
    { label: t("academyDetail.sections.facts"), content: <FactsSection academy={academy} /> },
  ];
  return sections.filter((section) => section.content);
}
