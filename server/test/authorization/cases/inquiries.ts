import { buildNewInquiry, createInquiry } from "../../../dev/factories/inquiries.ts";
import { PARENTS, type AuthorizationCases } from "../scenario.ts";

export default {
  sendInquiry: { allowed: PARENTS, createRequest: () => ({ body: buildNewInquiry() }) },
  listSentInquiries: { allowed: PARENTS },
  getInquiryBoard: { allowed: ["director"] },
  listArchivedInquiries: { allowed: ["director"] },
  updateInquiry: {
    allowed: ["director"],
    async createRequest({ academy, parent }, api) {
      const inquiry = await createInquiry(api, { academyId: academy.id, fromUserId: parent.id });
      return { params: { inquiryId: inquiry.id }, body: { stage: "contacted" } };
    },
  },
  getPricePosition: { allowed: ["director"] },
} satisfies AuthorizationCases;
