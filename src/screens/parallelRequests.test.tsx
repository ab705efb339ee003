import { act, screen, waitFor } from "@testing-library/react-native";
import { OWNED_ACADEMY } from "../../dev/fakeApi/routes/director";
import { buildAcademy } from "../../test/factories/academies";
import { buildRollCallStudent, buildStudentSession } from "../../test/factories/attendance";
import { buildChild, buildEnrollment } from "../../test/factories/household";
import { INSTRUCTOR_MEMBERSHIP, MANAGER_MEMBERSHIP } from "../../test/factories/memberships";
import { buildRosterEntry } from "../../test/factories/roster";
import { renderMemberScreen } from "../../test/renderMemberScreen";
import { renderScreen } from "../../test/renderScreen";
import { holdResponses, signInAs, testEnvironment } from "../../test/testEnvironment";
import { queryClient } from "../cache/queryClient";
import { addToComparison } from "../state/comparisonActions";
import { selectSearchRegion } from "../state/search";
import { loadComparison } from "../sync/comparisonSync";
import { createNotificationAction } from "../utils/notificationRoutes";
import { AcademyDetailScreen } from "./AcademyDetail";
import { AcceptRosterInviteScreen } from "./AcceptRosterInvite";
import { BillingScreen } from "./Billing";
import { ChildAttendanceScreen } from "./ChildAttendance";
import { ChildDetailScreen } from "./ChildDetail";
import { CompareScreen } from "./Compare";
import { GradeFormScreen } from "./GradeForm";
import { GradeListScreen } from "./GradeList";
import { InboxScreen } from "./Inbox";
import { InboxItemScreen } from "./InboxItem";
import { LiveMapScreen } from "./LiveMap";
import { LocationSharingScreen } from "./LocationSharing";
import { MyAcademyScreen } from "./MyAcademy";
import { MyFamilyScreen } from "./MyFamily";
import { MyInfoScreen } from "./MyInfo";
import { ReportListScreen } from "./ReportList";
import { RollCallScreen } from "./RollCall";
import { RosterScreen } from "./Roster";
import { RosterEntryScreen } from "./RosterEntry";
import { SearchScreen } from "./Search";
import { StudentHomeScreen } from "./StudentHome";

const PARAMS = {
  academyId: "academy",
  childId: "child",
  rosterEntryId: "entry",
  classSessionId: "session",
  date: "2020-01-06",
};
const ACADEMIES = [buildAcademy({ id: PARAMS.academyId }), buildAcademy({ name: "바른학원" })];

function renderAs(role, Screen, params = PARAMS) {
  signInAs(role);
  return renderScreen(Screen, params);
}

const RENDERERS_BY_NAME = {
  "the start screen": () => renderAs("parent", SearchScreen),
  "the search results": () => {
    selectSearchRegion({ sido: "서울특별시", sigungu: "강남구" });
    return renderAs("parent", SearchScreen);
  },
  AcademyDetail: () => renderAs("parent", AcademyDetailScreen),
  Compare: () => {
    for (const academy of ACADEMIES) addToComparison(academy);
    return renderAs("parent", CompareScreen);
  },
  AcceptRosterInvite: () => renderAs("parent", AcceptRosterInviteScreen),
  ChildAttendance: () => renderAs("parent", ChildAttendanceScreen),
  ChildDetail: () => renderAs("parent", ChildDetailScreen),
  Inbox: () => renderAs("parent", InboxScreen),
  "a grade opened from its notification": () => {
    const action = createNotificationAction({ kind: "grade", childId: "child", recordId: "item" });
    return renderAs("parent", InboxItemScreen, action.payload.params);
  },
  LiveMap: () => renderAs("parent", LiveMapScreen),
  MyFamily: () => renderAs("parent", MyFamilyScreen),
  MyInfo: () => renderAs("parent", MyInfoScreen),
  LocationSharing: () => renderAs("student", LocationSharingScreen),
  StudentHome: () => renderAs("student", StudentHomeScreen),
  "an owner's MyAcademy": () => renderMemberScreen(MyAcademyScreen),
  "a manager's MyAcademy": () => renderMemberScreen(MyAcademyScreen, {}, MANAGER_MEMBERSHIP),
  "an instructor's MyAcademy": () => renderMemberScreen(MyAcademyScreen, {}, INSTRUCTOR_MEMBERSHIP),
  Billing: () => renderMemberScreen(BillingScreen),
  GradeForm: () => renderMemberScreen(GradeFormScreen, PARAMS),
  GradeList: () => renderMemberScreen(GradeListScreen),
  ReportList: () => renderMemberScreen(ReportListScreen),
  RollCall: () => renderMemberScreen(RollCallScreen, PARAMS),
  Roster: () => renderMemberScreen(RosterScreen),
  RosterEntry: () => renderMemberScreen(RosterEntryScreen, PARAMS),
};

/** Returns the requests that a screen sends before its first response, and all of its requests. */
async function recordRequests(renderTestScreen) {
  const { requests } = testEnvironment.api;
  const serializeRequests = () =>
    requests.map(({ operationId, path, query }) => JSON.stringify([operationId, path, query]));

  const releaseResponses = holdResponses();
  await renderTestScreen();
  await waitFor(() => expect(requests.length).toBeGreaterThanOrEqual(queryClient.isFetching()));
  const initialRequests = serializeRequests();

  releaseResponses();
  // Rendering a response can start another query. TanStack Query notifies React in a timer.
  while (queryClient.isFetching() > 0) {
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
  return { initialRequests, allRequests: serializeRequests() };
}

beforeEach(() => {
  const { classSessions, directory, family, handlers, roster } = testEnvironment.api;
  handlers.listChildAttendance = () => ({ items: [] });
  directory.academies.push(...ACADEMIES, buildAcademy(OWNED_ACADEMY));
  family.household.children.push(
    buildChild({ id: PARAMS.childId, enrollments: [buildEnrollment()] }),
  );
  roster.entries.push(buildRosterEntry({ id: PARAMS.rosterEntryId }));
  classSessions.calendar.classSessions.push(
    buildStudentSession({ id: PARAMS.classSessionId, date: PARAMS.date }),
  );
  classSessions.students.push(buildRollCallStudent({ id: PARAMS.rosterEntryId }));
});

describe.each(Object.entries(RENDERERS_BY_NAME))("%s", (_name, renderTestScreen) => {
  it("sends every request before the first response", async () => {
    const { initialRequests, allRequests } = await recordRequests(renderTestScreen);

    expect(initialRequests).not.toHaveLength(0);
    expect(allRequests).toEqual(initialRequests);
  });

  it("sends no request twice", async () => {
    const { allRequests } = await recordRequests(renderTestScreen);

    expect(allRequests).toEqual([...new Set(allRequests)]);
  });
});

it("Compare shows an academy that was synced from another phone before any response", async () => {
  const academyId = ACADEMIES[1].id;
  testEnvironment.api.handlers.getComparison = () => ({
    entries: [{ academyId, courseId: null, hours: null, coveredHours: null, addedExtras: [] }],
  });
  await loadComparison(signInAs("parent").userId);
  holdResponses();

  await renderScreen(CompareScreen);

  expect(screen.getByLabelText("Your extras for 바른학원")).toBeOnTheScreen();
});
