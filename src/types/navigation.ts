import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { PriceSelection } from "../api/academies";
import type { RequestBody, Schemas } from "../api/types";
import type { EnrollmentDraft, FeeItemValues } from "./household";
import type { LegalDocumentId } from "../constants/account";
import type { AcademyLocation } from "../utils/directory/academyLocation";
import type { AcademyIdentity, PostedAcademy } from "./community";
import type { RosterEntryValues } from "./roster";

export type TabParamList = {
  Search: undefined;
  Compare: undefined;
  /** My Family, or My Academy for a director. */
  Home: undefined;
  More: undefined;
};

type AccountParamList = {
  AcceptGuardianInvite: undefined;
  ChangeEmail: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
  Favorites: undefined;
  Support: undefined;
  LegalDocument: { documentId: LegalDocumentId };
  MyInfo: undefined;
  PairStudent: undefined;
  SignedInPhones: undefined;
  /** `initialRole` is preselected for a new user. */
  SignIn: { initialRole: Schemas["Role"] } | undefined;
};

type AttendanceParamList = {
  AttendanceScan: undefined;
  ChildAttendance: { childId: string; academyId?: string; month?: string };
  /** Without parameters it reports on the family's next class session. */
  AbsenceReport: { childId: string; classSessionId: string } | undefined;
  AbsenceReportList: undefined;
  AcademyCalendar: { date: string } | undefined;
  AttendanceBook: undefined;
  RollCall: { date: string; classSessionId: string };
  StudentAttendance: { rosterEntryId: string; studentName: string };
  EntranceCode: undefined;
  EntrancePosition: undefined;
};

type CommunityParamList = {
  Reviews: { academy: PostedAcademy };
  /** With `review`, the form edits the user's existing review. */
  ReviewForm: { academy: AcademyIdentity; review?: RequestBody<"updateReview"> };
  Questions: { academy: PostedAcademy };
  QuestionForm: { academy: PostedAcademy };
  Thread: { postId: string };
  BlockedUsers: undefined;
};

type DirectorParamList = {
  Verification: { academy: AcademyIdentity } | undefined;
  Listing: undefined;
  AcademyProfile: { changes: RequestBody<"updateAcademy">; refusedEditId: string } | undefined;
  OwnershipTransfer: undefined;
  CloseAcademy: undefined;
  CourseList: undefined;
  InstructorList: undefined;
  TimetableEditor: undefined;
};

type DirectoryParamList = {
  /** Opens on `courseId`, or else on the representative course for `priceSelection`. */
  AcademyDetail: { academyId: string; priceSelection?: PriceSelection; courseId?: string | null };
  AcademyMap: AcademyLocation;
};

type FamilyParamList = {
  ChildDetail: { childId: string };
  EnrollmentDetail: { childId: string; enrollmentId: string };
  /** Adds an enrollment unless `enrollmentId` is given. */
  EnrollmentForm: {
    childId: string;
    enrollmentId?: string;
    /** The stored fields of `enrollmentId`. The edit holds what differs from them. */
    savedValues?: RequestBody<"updateEnrollment">;
    initialValues?: EnrollmentDraft;
    refusedEditId?: string;
  };
  FeeChange: {
    childId: string;
    enrollmentId: string;
    month?: string;
    /** The month of the stored change that the form edits. Choosing another month moves it. */
    previousMonth?: string;
    items?: FeeItemValues[];
    refusedEditId?: string;
  };
  FamilyWeek: undefined;
  TuitionDue: undefined;
  RefundEstimate: { childId: string; enrollmentId: string };
  YearSummary: { year: number };
};

type InquiryParamList = {
  InquiryForm: { academyId: string; academyName: string };
  SentInquiries: undefined;
  InquiryBoard: undefined;
  InquiryArchive: undefined;
  PhoneInquiryForm: undefined;
  PricePosition: undefined;
};

type StudentParams = { rosterEntryId: string; studentName: string };

type InboxParamList = {
  Inbox: undefined;
  /** `gradeChildId` lets a grade's trend load in parallel with the item. */
  InboxItem: { itemId: string; gradeChildId?: string };
  NoticeList: undefined;
  NoticeDetail: { noticeId: string };
  NoticeComposer: { rosterEntryIds: string[] } | undefined;
  GradeList: undefined;
  /** Edits `assessment`, or starts a new one from `subject` and `rosterEntryIds`. */
  GradeForm: {
    /** The stored assessment. The edit holds what differs from it. */
    assessment?: Schemas["Assessment"];
    /** The input of a refused edit. */
    initialValues?: Omit<Schemas["Assessment"], "isShared">;
    refusedEditId?: string;
    subject?: Schemas["Subject"];
    rosterEntryIds?: string[];
  };
  StudentGrades: StudentParams;
  ReportList: { period: string } | undefined;
  ReportDetail: { reportId: string };
  StudentReports: StudentParams;
};

type MemberParamList = {
  AcceptMemberInvite: undefined;
  Members: undefined;
  MemberInvite: undefined;
  MemberForm: { member: Schemas["Member"] & { role: Schemas["StaffRole"] } };
  ChangeRecord: undefined;
};

type KioskParamList = {
  Kiosk: undefined;
  KioskSetup: undefined;
};

type NotificationParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

type BillingParamList = {
  Billing: { filter: "refund" } | undefined;
  BillingSettings: undefined;
  Invoice: { invoiceId: string };
  StudentFee: { rosterEntryId: string; fromMonth?: string };
  ChargeForm: { rosterEntryId: string; month?: string } | undefined;
  FamilyInvoices: { childId: string };
  FamilyInvoice: { childId: string; invoiceId: string };
};

type RosterParamList = {
  /** `filter` is "unpaid" or a class id. */
  Roster: { filter: string } | undefined;
  RosterEntry: { rosterEntryId: string };
  RosterEntryForm:
    | {
        /** Omit this to add a student. */
        rosterEntryId?: string;
        /** The stored fields of `rosterEntryId`. The edit holds what differs from them. */
        savedValues?: RosterEntryValues;
        /** A refused new student keeps its `id`, because later edits refer to it. */
        initialValues?: Partial<RosterEntryValues> & { id?: string };
        refusedEditId?: string;
      }
    | undefined;
  RosterStatus: { rosterEntryId: string; status?: "withdrawn" };
  RosterClassChange: { rosterEntryIds: string[] };
  RosterGrades: undefined;
  RosterImport: undefined;
  /** `code` comes from an invite link. */
  AcceptRosterInvite: { childId?: string; code?: string } | undefined;
  FamilyInvites: undefined;
};

type SafetyParamList = {
  LocationSharing: undefined;
  LiveMap: { childId: string };
  Alarm: undefined;
  ChildAlarm: { childId: string };
  FakeCall: undefined;
  IncomingCall: { callerName: string };
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AttendanceParamList &
  CommunityParamList &
  DirectorParamList &
  DirectoryParamList &
  FamilyParamList &
  InquiryParamList &
  InboxParamList &
  KioskParamList &
  MemberParamList &
  NotificationParamList &
  RosterParamList &
  BillingParamList &
  SafetyParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
