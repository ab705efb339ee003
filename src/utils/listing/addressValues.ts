import type { Region } from "../directory/regions";

export interface AddressValues {
  region: Region | null;
  roadAddress: string;
}

/** `values` must have passed the form's validation. */
export function createListingAddress({ region, roadAddress }: AddressValues) {
  const { sido = "", sigungu = "", dong = "" } = region ?? {};
  return { sido, sigungu, dong, roadAddress };
}
