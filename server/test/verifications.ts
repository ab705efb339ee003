import { createUser } from "../dev/factories/users.ts";
import {
  TEST_BUSINESS_NUMBERS,
  TEST_REPRESENTATIVE,
} from "../dev/standIns/FixedBusinessRegistry.ts";
import type {
  VerificationRequest,
  NewListing,
} from "../src/features/academy/verification/schemas.ts";
import type { TestApi } from "./testApi.ts";

export const STUDY_ROOM: NewListing = {
  type: "studyRoom",
  name: "햇살공부방",
  sido: "서울특별시",
  sigungu: "강남구",
  dong: "대치동",
  roadAddress: "배움로 12, 101동 1203호",
  registrationNumber: "제1234호",
};

/** Creates a director with no academy. Their verifications use the matching test business by default. */
export async function createApplicant(api: TestApi) {
  const user = await createUser(api, { role: "director" });
  return {
    ...user,
    submitVerification: (fields: Partial<VerificationRequest>) =>
      api
        .as(user)
        .put("/me/verification")
        .send({ businessNo: TEST_BUSINESS_NUMBERS.matching, ...TEST_REPRESENTATIVE, ...fields }),
    async listMemberships(): Promise<unknown> {
      const response = await api.as(user).get("/me/memberships").expect(200);
      return response.body;
    },
  };
}
