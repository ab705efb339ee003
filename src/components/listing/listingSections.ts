import { t } from "i18next";
import type { Schemas } from "../../api/types";
import type { IconTileProps } from "../../types/icons";

export interface ListingSection extends Pick<IconTileProps, "icon" | "tone"> {
  name: "profile" | "courses" | "timetable" | "instructors";
  screen: "AcademyProfile" | "CourseList" | "TimetableEditor" | "InstructorList";
  /** Null while the section is empty. */
  summary: string | null;
}

function summarizeCount(name: "courses" | "timetable" | "instructors", count: number) {
  return count === 0 ? null : t(`listing.${name}.count`, { count });
}

/** The parts of a listing, in the order in which a new owner should complete them. */
export function getListingSections(listing: Schemas["Listing"]): ListingSection[] {
  return [
    {
      name: "profile",
      screen: "AcademyProfile",
      icon: "school",
      tone: "primary",
      summary: listing.introduction === null ? null : t("listing.profile.summary"),
    },
    {
      name: "courses",
      screen: "CourseList",
      icon: "wallet",
      tone: "warning",
      summary: summarizeCount("courses", listing.courses.length),
    },
    {
      name: "timetable",
      screen: "TimetableEditor",
      icon: "calendar",
      tone: "success",
      summary: summarizeCount("timetable", listing.classes.length),
    },
    {
      name: "instructors",
      screen: "InstructorList",
      icon: "person",
      tone: "secondary",
      summary: summarizeCount("instructors", listing.instructors.length),
    },
  ];
}
