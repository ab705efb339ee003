import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

export function createOwnershipRoutes() {
  const transfer: Schemas["OwnershipTransfer"] = { successor: null, candidates: [] };
  const offers = new Map<string, Schemas["OwnershipOffer"]>();
  const closingPreview = { studentCount: 0, familyCount: 0, staffCount: 0, inquiryCount: 0 };
  const changeRequests = new Map<string, Schemas["ListingChangeRequest"]>();

  function storeChangeRequest(field: "name" | "address", value: string) {
    const createdAt = new Date().toISOString();
    changeRequests.set(field, {
      id: field,
      field,
      value,
      status: "pending",
      operatorNote: null,
      createdAt,
    });
  }

  const handlers: FakeHandlers = {
    getOwnershipTransfer: () => transfer,
    nameSuccessor({ body }) {
      const member = transfer.candidates.find(({ memberId }) => memberId === body.memberId);
      if (!member) return;
      const namedAt = new Date().toISOString();
      transfer.successor = {
        displayName: member.displayName,
        namedAt,
        isVerificationPending: false,
      };
    },
    cancelOwnershipTransfer() {
      transfer.successor = null;
    },
    listOwnershipOffers: () => ({ items: [...offers.values()] }),
    declineOwnershipOffer({ path }) {
      offers.delete(path.academyId);
    },
    getClosingPreview: () => closingPreview,
    closeAcademyAccount: () => undefined,
    listListingChangeRequests: () => ({ items: [...changeRequests.values()] }),
    requestListingChanges({ body }) {
      if (body.name) storeChangeRequest("name", body.name);
      if (body.address) storeChangeRequest("address", body.address.roadAddress);
    },
    deleteListingChangeRequest({ path }) {
      changeRequests.delete(path.requestId);
    },
  };
  return { transfer, offers, closingPreview, changeRequests, handlers };
}
