import {
  BusinessRegistryError,
  type BusinessRegistration,
  type BusinessRegistry,
  type BusinessStatus,
} from "../../src/integrations/businessRegistry/BusinessRegistry.ts";

/** The representative and opening date of every test business. */
export const TEST_REPRESENTATIVE = { representativeName: "김예시", openingDate: "2019-03-04" };

/** The sample listing that `TEST_BUSINESS_NUMBERS.matching` is registered for. */
export const TEST_TRADE_NAME = "새봄수학과학학원";
const TEST_DISTRICT = "서울특별시 강남구";

/** Fictional numbers with a valid checksum. Any other number is unregistered. */
export const TEST_BUSINESS_NUMBERS = {
  matching: "9999100014",
  unrelated: "9989212343",
  closed: "9979356781",
  suspended: "9968190099",
  outage: "9959642074",
};

const STATUSES_BY_NUMBER: Partial<Record<string, BusinessStatus>> = {
  [TEST_BUSINESS_NUMBERS.matching]: "active",
  [TEST_BUSINESS_NUMBERS.unrelated]: "active",
  [TEST_BUSINESS_NUMBERS.closed]: "closed",
  [TEST_BUSINESS_NUMBERS.suspended]: "suspended",
};

export class FixedBusinessRegistry implements BusinessRegistry {
  readonly requestedNumbers: string[] = [];
  /** The names that the matching business has. An end-to-end test adds its own listing's. */
  readonly tradeNames = new Set([TEST_TRADE_NAME]);
  isAvailable = true;

  async getStatus(businessNo: string): Promise<BusinessStatus> {
    await this.receiveRequest(businessNo);
    return STATUSES_BY_NUMBER[businessNo] ?? "unregistered";
  }

  async matchRegistration(registration: BusinessRegistration): Promise<boolean> {
    const { businessNo, representativeName, openingDate, tradeName, district } = registration;
    await this.receiveRequest(businessNo);
    const isAcademy = businessNo === TEST_BUSINESS_NUMBERS.matching;
    return (
      businessNo in STATUSES_BY_NUMBER &&
      representativeName === TEST_REPRESENTATIVE.representativeName &&
      openingDate === TEST_REPRESENTATIVE.openingDate &&
      (tradeName === undefined || (isAcademy && this.tradeNames.has(tradeName))) &&
      (district === undefined || district === TEST_DISTRICT)
    );
  }

  private receiveRequest(businessNo: string): Promise<void> {
    this.requestedNumbers.push(businessNo);
    return this.isAvailable && businessNo !== TEST_BUSINESS_NUMBERS.outage
      ? Promise.resolve()
      : Promise.reject(new BusinessRegistryError("simulated outage"));
  }
}
