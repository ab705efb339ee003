import { useState } from "react";
import { getUsableData } from "../../cache/getUsableData";
import { FavoriteButton } from "../../components/favorites/FavoriteButton";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { useAcademy } from "../../hooks/api/useAcademies";
import { useFavorites } from "../../hooks/api/useFavorites";
import { useQuestions, useReviews } from "../../hooks/api/usePosts";
import { switchComparedCourseWithUndo } from "../../state/comparisonActions";
import type { ScreenProps } from "../../types/navigation";
import { AcademyFooter } from "./components/AcademyFooter";
import { AcademyHeader } from "./components/AcademyHeader";
import { DetailShape } from "./components/DetailShape";
import { SectionScrollView } from "./components/SectionScrollView";
import { ShareButton } from "./components/ShareButton";
import { listSections } from "./listSections";

export function AcademyDetailScreen({ route }: ScreenProps<"AcademyDetail">) {
  const query = useAcademy(route.params.academyId, route.params.priceSelection);
  // Started here so that they load in parallel with the academy. Their sections share the results.
  const reviewQuery = useReviews(route.params.academyId);
  const questionQuery = useQuestions(route.params.academyId);
  useFavorites();
  const [selectedCourseId, setSelectedCourseId] = useState(route.params.courseId);
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);
  const academy = getUsableData(query);

  if (!academy) {
    return <ScreenFallback query={query} skeleton={<DetailShape />} />;
  }

  const selectedCourse = academy.courses.find(({ id }) => id === selectedCourseId);
  const course = selectedCourse ?? academy.price?.course ?? null;
  const selectCourse = (courseId: string) => {
    setSelectedCourseId(courseId);
    switchComparedCourseWithUndo(academy, courseId);
  };

  return (
    <StackScreen
      title={isHeaderVisible ? undefined : academy.name}
      actions={
        <>
          <FavoriteButton academy={academy} />
          <ShareButton academy={academy} course={course} />
        </>
      }
      footer={academy.status === "open" && <AcademyFooter academy={academy} course={course} />}
    >
      <SectionScrollView
        header={
          <>
            <StaleDataBanner query={query} />
            <AcademyHeader academy={academy} />
          </>
        }
        sections={listSections({ academy, course, onSelectCourse: selectCourse })}
        onHeaderVisibilityChange={setIsHeaderVisible}
        onRefresh={() =>
          Promise.all([query.refetch(), reviewQuery.refetch(), questionQuery.refetch()])
        }
      />
    </StackScreen>
  );
}
