import type { Schemas } from "../api/types";
import type { RootStackParamList } from "../types/navigation";

/**
 * The academy screens that some role may not open. No control leads that role there, but an earlier
 * notification can, and a role can change while the screen is open.
 */
export const PERMISSIONS_BY_SCREEN: Partial<
  Record<keyof RootStackParamList, Schemas["AcademyPermission"]>
> = {
  AcademyProfile: "editListing",
  Billing: "manageBilling",
  BillingSettings: "manageBilling",
  ChangeRecord: "manageBilling",
  ChargeForm: "manageBilling",
  CloseAcademy: "manageAccount",
  CourseList: "editListing",
  EntranceCode: "editListing",
  EntrancePosition: "editListing",
  FamilyInvites: "manageRoster",
  InquiryArchive: "manageInquiries",
  InquiryBoard: "manageInquiries",
  InstructorList: "editListing",
  Invoice: "manageBilling",
  KioskSetup: "manageKiosks",
  Listing: "editListing",
  MemberForm: "manageMembers",
  MemberInvite: "manageMembers",
  OwnershipTransfer: "manageAccount",
  PhoneInquiryForm: "manageInquiries",
  PricePosition: "editListing",
  RosterClassChange: "manageRoster",
  RosterEntryForm: "manageRoster",
  RosterGrades: "manageRoster",
  RosterImport: "manageRoster",
  RosterStatus: "manageRoster",
  StudentFee: "manageBilling",
  TimetableEditor: "manageCalendar",
};
