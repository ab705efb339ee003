import { createAcademyMember } from "../../../dev/factories/academyMembers.ts";
import { listChangeRequests } from "../../../src/features/academy/listingChanges/queries.ts";
import { requestListingChanges } from "../../../src/features/academy/listingChanges/service.ts";
import { ADULTS, type AuthorizationCases } from "../scenario.ts";

const LISTING_CHANGES = { name: "으뜸수학학원" };

export default {
  getOwnershipTransfer: { allowed: ["director"] },
  nameSuccessor: {
    allowed: ["director"],
    async createRequest({ academy }, api) {
      const { memberId } = await createAcademyMember(api, academy.id, { role: "manager" });
      return { body: { memberId } };
    },
  },
  cancelOwnershipTransfer: { allowed: ["director"] },
  listOwnershipOffers: { allowed: ADULTS },
  declineOwnershipOffer: { allowed: ADULTS },
  getClosingPreview: { allowed: ["director"] },
  closeAcademyAccount: { allowed: ["director"] },
  listListingChangeRequests: { allowed: ["director"] },
  requestListingChanges: {
    allowed: ["director"],
    createRequest: () => ({ body: LISTING_CHANGES }),
  },
  deleteListingChangeRequest: {
    allowed: ["director"],
    async createRequest({ owner }, api) {
      await requestListingChanges(api, owner, LISTING_CHANGES);
      const [request] = await listChangeRequests(api.db, owner.accountId);
      return { params: { requestId: request?.id ?? "" } };
    },
  },
} satisfies AuthorizationCases;
