import { createAcademyMatchKey, createBuildingKey, parseAddress } from "../parsers/address.ts";
import type { DirectoryRecord } from "./directoryRecord.ts";

/** The name and the building. A new registration often spells the floor and unit differently. */
function createIdentityKey({ fields }: DirectoryRecord): string {
  const { name = "", address: roadAddress = "", addressDetail = "" } = fields;
  const addressText = `${roadAddress} ${addressDetail}`;
  const address = parseAddress(addressText);
  if (!address?.road) return `${name}|${addressText}`;
  return `${createAcademyMatchKey(name, address)}|${createBuildingKey(address)}`;
}

/**
 * Pairs each record under an unknown number with the omitted record of the same name and address.
 * Among several of those, it takes the one that was listed last.
 */
export function findRenumberings(
  unknownRecords: DirectoryRecord[],
  omittedRecords: DirectoryRecord[],
): { stored: DirectoryRecord; incoming: DirectoryRecord }[] {
  if (unknownRecords.length === 0 || omittedRecords.length === 0) return [];
  const omittedByIdentity = new Map(
    omittedRecords
      .toSorted((first, second) => (first.lastListedDate < second.lastListedDate ? -1 : 1))
      .map((record) => [createIdentityKey(record), record]),
  );
  return unknownRecords.flatMap((incoming) => {
    const identityKey = createIdentityKey(incoming);
    const stored = omittedByIdentity.get(identityKey);
    omittedByIdentity.delete(identityKey);
    return stored ? [{ stored, incoming }] : [];
  });
}
