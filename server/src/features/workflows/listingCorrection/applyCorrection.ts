import type { DatabaseContext } from "../../../dependencies.ts";
import type { Subject } from "../../../domain/enums.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { parseAddress } from "../../../importer/parsers/address.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { findAddressPosition } from "../../academy/entrance/service.ts";
import {
  deleteCourses,
  listCourses,
  setCourseSource,
  upsertCourses,
} from "../../academy/listing/courseQueries.ts";
import { updatePosition } from "../../academy/listingChanges/queries.ts";
import { applyFeeCorrections, type FeeCorrections } from "./feeCorrections.ts";
import { clearBuilding, isLegalDong, updateListing, type ListingSummary } from "./queries.ts";

interface NewAddress {
  /** A whole road address, from the province on. */
  text: string;
  dong: string;
}

export interface Correction {
  status?: ListingSummary["status"];
  name?: string;
  address?: NewAddress;
  phone?: string | null;
  subjects?: Subject[];
  courses?: FeeCorrections;
}

export function listCorrectedFields(correction: Correction): string[] {
  return Object.entries(correction).flatMap(([field, value]) => (value === undefined ? [] : field));
}

async function locateAddress({ db }: DatabaseContext, { text, dong }: NewAddress) {
  const parsedAddress = parseAddress(text);
  if (!parsedAddress?.road) {
    throw new OperatorError(`"${text}" lacks a province, a district, a road or a building number.`);
  }
  const neighborhood = { sido: parsedAddress.province.sido, sigungu: parsedAddress.district, dong };
  if (!(await isLegalDong(db, neighborhood))) {
    throw new OperatorError(
      `${neighborhood.sido} ${neighborhood.sigungu} has no legal dong ${dong}.`,
    );
  }
  return { ...neighborhood, address: text };
}

async function moveToBuilding({ db }: DatabaseContext, academyId: string): Promise<void> {
  await clearBuilding(db, academyId);
  const position = await findAddressPosition(db, academyId);
  if (position.precision === "building") {
    await updatePosition(db, academyId, { ...position, precision: "building" });
  }
}

/** Makes the operator the source of all the listing's courses, including the unchanged ones. */
async function correctCourses(
  { db, clock }: DatabaseContext,
  academyId: string,
  corrections: FeeCorrections,
) {
  const storedCourses = await listCourses(db, academyId);
  const courses = applyFeeCorrections(storedCourses, corrections);
  const removedIds = storedCourses
    .map(({ id }) => id)
    .filter((id) => !courses.some((course) => course.id === id));
  await deleteCourses(db, academyId, removedIds);
  await upsertCourses(db, academyId, courses);
  await setCourseSource(db, academyId, "operator", formatSeoulDate(clock.now()));
}

/** The caller refreshes the search index. */
export async function applyCorrection(
  context: DatabaseContext,
  listing: ListingSummary,
  correction: Correction,
) {
  const { academyId } = listing;
  const {
    status = listing.status,
    name = listing.name,
    phone = listing.phone,
    subjects = listing.subjects,
    address,
    courses,
  } = correction;
  const location = address && (await locateAddress(context, address));
  const correctedFields = [
    ...new Set([...listing.correctedFields, ...listCorrectedFields(correction)]),
  ];
  await updateListing(
    context.db,
    { ...listing, ...location, status, name, phone, subjects, correctedFields },
    context.clock.now(),
  );
  if (address) await moveToBuilding(context, academyId);
  if (courses) await correctCourses(context, academyId, courses);
}
