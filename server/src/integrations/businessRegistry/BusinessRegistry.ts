export type BusinessStatus = "active" | "suspended" | "closed" | "unregistered";

export interface BusinessRegistration {
  /** Ten digits, without separators. */
  businessNo: string;
  representativeName: string;
  /** YYYY-MM-DD */
  openingDate: string;
  tradeName?: string;
  /** The province and district, such as "서울특별시 강남구". */
  district?: string;
}

/** The registry sent no valid response. The message contains no key and no personal data. */
export class BusinessRegistryError extends Error {
  override name = "BusinessRegistryError";
}

/** Each method rejects with a BusinessRegistryError when it has no response within `timeoutMs`. */
export interface BusinessRegistry {
  getStatus: (businessNo: string, timeoutMs: number) => Promise<BusinessStatus>;
  /** Whether every given field matches. A mismatch does not identify the field. */
  matchRegistration: (registration: BusinessRegistration, timeoutMs: number) => Promise<boolean>;
}
