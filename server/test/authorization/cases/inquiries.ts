import { buildNewInquiry, createInquiry } from "../../../dev/factories/inquiries.ts";
import { insertPhoneInquiry } from "../../../src/features/academy/inquiries/queries.ts";
import { ADULTS, MANAGERS, type AuthorizationCases } from "../scenario.ts";

export default {
  sendInquiry: { allowed: ADULTS, createRequest: () => ({ body: buildNewInquiry() }) },
  listSentInquiries: { allowed: ADULTS },
  addPhoneInquiry: { allowed: MANAGERS, createRequest: () => ({ body: buildNewInquiry() }) },
  deletePhoneInquiry: {
    allowed: MANAGERS,
    async createRequest({ owner }, { db, clock }) {
      const { id } = await insertPhoneInquiry(db, owner.accountId, buildNewInquiry(), clock.now());
      return { params: { inquiryId: id } };
    },
  },
  getInquiryBoard: { allowed: MANAGERS },
  listArchivedInquiries: { allowed: MANAGERS },
  updateInquiry: {
    allowed: MANAGERS,
    async createRequest({ academy, parent }, api) {
      const inquiry = await createInquiry(api, { academyId: academy.id, fromUserId: parent.id });
      return { params: { inquiryId: inquiry.id }, body: { stage: "contacted" } };
    },
  },
  getPricePosition: { allowed: ["director"] },
} satisfies AuthorizationCases;
