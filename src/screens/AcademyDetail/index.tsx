import { useState } from "react";
import { getUsableData } from "../../cache/getUsableData";
import { FavoriteButton } from "../../components/favorites/FavoriteButton";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { useAcademy, useBuildingAcademies } from "../../hooks/api/useAcademies";
import { useAcademyNotes } from "../../hooks/api/useAcademyNotes";
import { useFavorites } from "../../hooks/api/useFavorites";
import { useMemberships } from "../../hooks/api/useMemberships";
import { useQuestions, useReviews } from "../../hooks/api/usePosts";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { useSheet } from "../../hooks/useSheet";
import { switchComparedCourseWithUndo } from "../../state/comparisonActions";
import type { ScreenProps } from "../../types/navigation";
import { AcademyFooter } from "./components/AcademyFooter";
import { AcademyHeader } from "./components/AcademyHeader";
import { DetailShape } from "./components/DetailShape";
import { NoteSheet } from "./components/NoteSheet";
import { SectionScrollView } from "./components/SectionScrollView";
import { ShareButton } from "./components/ShareButton";
import { listSections } from "./listSections";

export function AcademyDetailScreen({ route }: ScreenProps<"AcademyDetail">) {
  const { academyId, priceSelection } = route.params;
  const query = useAcademy(academyId, priceSelection);
  // Started here so that they load in parallel with the academy. Their sections share the results.
  const reviewQuery = useReviews(academyId);
  const questionQuery = useQuestions(academyId);
  const buildingQuery = useBuildingAcademies(academyId);
  useFavorites();
  useAcademyNotes();
  useMemberships();
  const requireSignIn = useRequireSignIn();
  const noteSheet = useSheet();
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
  const editNote = async () => {
    if (await requireSignIn()) noteSheet.open();
  };

  return (
    <StackScreen
      title={isHeaderVisible ? undefined : academy.name}
      actions={
        <>
          <FavoriteButton academy={academy} priceSelection={priceSelection} />
          <ShareButton academy={academy} course={course} />
        </>
      }
      footer={
        academy.status === "open" && (
          <AcademyFooter academy={academy} course={course} onEditNote={editNote} />
        )
      }
    >
      <SectionScrollView
        header={
          <>
            <StaleDataBanner query={query} />
            <AcademyHeader academy={academy} />
          </>
        }
        sections={listSections({
          academy,
          course,
          priceSelection,
          onSelectCourse: selectCourse,
          onEditNote: editNote,
        })}
        onHeaderVisibilityChange={setIsHeaderVisible}
        onRefresh={() =>
          Promise.all([
            query.refetch(),
            reviewQuery.refetch(),
            questionQuery.refetch(),
            buildingQuery.refetch(),
          ])
        }
      />
      <NoteSheet academy={academy} {...noteSheet.props} />
    </StackScreen>
  );
}
