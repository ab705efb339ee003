import { screen, waitFor } from "@testing-library/react-native";
import { buildAcademy } from "../../test/factories/academies";
import { renderMemberScreen } from "../../test/renderMemberScreen";
import { renderScreen } from "../../test/renderScreen";
import {
  holdResponses,
  listRequestedOperations,
  listRequests,
  signInAs,
  testEnvironment,
} from "../../test/testEnvironment";
import { createNotificationAction } from "../utils/notificationRoutes";
import { loadComparison } from "../sync/comparisonSync";
import { getSeoulMonth, shiftMonth } from "../utils/dates";
import { AcademyDetailScreen } from "./AcademyDetail";
import { AcceptRosterInviteScreen } from "./AcceptRosterInvite";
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
import { RosterEntryScreen } from "./RosterEntry";
import { StudentHomeScreen } from "./StudentHome";

const PARAMS = { academyId: "academy", childId: "child", rosterEntryId: "entry" };

beforeEach(() => holdResponses());

describe("before any response", () => {
  it.each([
    {
      Screen: AcademyDetailScreen,
      expected: [
        "getAcademy",
        "listAcademyNotes",
        "listBuildingAcademies",
        "listFavorites",
        "listQuestions",
        "listReviews",
      ],
    },
    { Screen: AcceptRosterInviteScreen, expected: ["getHousehold"] },
    { Screen: ChildAttendanceScreen, expected: ["getHousehold", "listChildAttendance"] },
    {
      Screen: ChildDetailScreen,
      expected: [
        "getChildLinks",
        "getFamilyTuition",
        "getHousehold",
        "getProfile",
        "listChildSafetyStatuses",
        "listRosterLinks",
      ],
    },
    { Screen: InboxScreen, expected: ["countUnreadInboxItems", "getHousehold", "listInboxItems"] },
    { Screen: LiveMapScreen, expected: ["getChildLocation", "getProfile"] },
    {
      Screen: MyFamilyScreen,
      expected: [
        "countUnreadInboxItems",
        "countUnreadNotifications",
        "getFamilySchedule",
        "getFamilyTuition",
        "getHousehold",
        "getProfile",
        "getTodayAttendance",
        "listChildSafetyStatuses",
      ],
    },
    { Screen: MyInfoScreen, expected: ["getHousehold", "getProfile"] },
  ])("a parent's $Screen.name sends all of its requests", async ({ Screen, expected }) => {
    signInAs("parent");

    await renderScreen(Screen, PARAMS);

    await waitFor(() => expect(listRequestedOperations()).toEqual(expected));
  });

  it.each([
    {
      Screen: LocationSharingScreen,
      expected: ["getLocationSharingStatus", "getProfile", "listLocationShares"],
    },
    {
      Screen: StudentHomeScreen,
      expected: [
        "countUnreadInboxItems",
        "countUnreadNotifications",
        "getFamilySchedule",
        "getLocationSharingStatus",
        "getProfile",
        "getTodayAttendance",
      ],
    },
  ])("a student's $Screen.name sends all of its requests", async ({ Screen, expected }) => {
    signInAs("student");

    await renderScreen(Screen, PARAMS);

    await waitFor(() => expect(listRequestedOperations()).toEqual(expected));
  });

  it.each([
    { Screen: GradeFormScreen, expected: ["getListing", "getRoster"] },
    { Screen: GradeListScreen, expected: ["getRoster", "listAssessments"] },
    {
      Screen: MyAcademyScreen,
      expected: [
        "countReportDrafts",
        "countUnreadNotifications",
        "getAttendanceOverview",
        "getInquiryBoard",
        "getListing",
        "getRoster",
      ],
    },
    { Screen: RosterEntryScreen, expected: ["getRoster", "getRosterEntry"] },
  ])("an owner's $Screen.name sends all of its requests", async ({ Screen, expected }) => {
    await renderMemberScreen(Screen, PARAMS);

    await waitFor(() => expect(listRequestedOperations()).toEqual(expected));
  });

  it("the report list requests both possible default periods", async () => {
    const month = getSeoulMonth();

    await renderMemberScreen(ReportListScreen);

    await waitFor(() =>
      expect(listRequests("listReports").map(({ query }) => query.period)).toEqual([
        month,
        shiftMonth(month, -1),
      ]),
    );
  });

  it("Compare shows an academy that was synced from another phone", async () => {
    const academy = buildAcademy({ name: "바른학원" });
    const { handlers } = testEnvironment.api;
    handlers.getAcademy = () => academy;
    handlers.getComparison = () => ({
      entries: [
        { academyId: academy.id, courseId: null, hours: null, coveredHours: null, addedExtras: [] },
      ],
    });
    await loadComparison(signInAs("parent").userId);
    holdResponses();

    await renderScreen(CompareScreen);

    expect(screen.getByLabelText("Your extras for 바른학원")).toBeOnTheScreen();
  });

  it("a grade opened from its notification requests the item and the trend", async () => {
    signInAs("parent");
    const action = createNotificationAction({ kind: "grade", childId: "child", recordId: "item" });

    await renderScreen(InboxItemScreen, action.payload.params);

    await waitFor(() =>
      expect(listRequestedOperations()).toEqual(["getInboxItem", "listRecentScores"]),
    );
  });
});
