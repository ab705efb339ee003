interface EarlierLink {
  /** The primary guardian of the link's child. Null after that user is deleted. */
  parentId: string | null;
  /** Null when the family reads the entry's records from its start. */
  readableFrom: string | null;
}

/** What decides the access of a child's family to a roster entry. */
export interface LinkHistory {
  /** The entry's links, oldest first. */
  earlierLinks: EarlierLink[];
  /** The guardians of the child that is being linked. */
  guardianIds: string[];
}

/** Siblings are one family, so a link to the wrong child can be corrected without loss. */
function isSameFamily({ parentId }: EarlierLink, guardianIds: string[]): boolean {
  return parentId !== null && guardianIds.includes(parentId);
}

/**
 * The first family reads the entry's records from its start (null), and any other family from its
 * own first link. A family that links again keeps the limit that it had.
 */
export function getReadableFrom(
  { earlierLinks, guardianIds }: LinkHistory,
  now: Date,
): string | null {
  if (earlierLinks.length === 0) return null;
  const firstOwnLink = earlierLinks.find((link) => isSameFamily(link, guardianIds));
  return firstOwnLink ? firstOwnLink.readableFrom : now.toISOString();
}

export function isFamilyChange({ earlierLinks, guardianIds }: LinkHistory): boolean {
  const latestLink = earlierLinks.at(-1);
  return latestLink !== undefined && !isSameFamily(latestLink, guardianIds);
}
