import { randomUUID } from "expo-crypto";
import type { RequestBody, Schemas } from "../../../src/api/types";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createInquiryRoutes() {
  const sentInquiries: RequestBody<"sendInquiry">[] = [];
  const receivedInquiries: Schemas["Inquiry"][] = [];

  const handlers: FakeHandlers = {
    sendInquiry({ body }) {
      sentInquiries.push(body);
      return { id: randomUUID() };
    },
    addPhoneInquiry({ body }) {
      const id = randomUUID();
      const createdAt = new Date().toISOString();
      receivedInquiries.push({
        ...body,
        id,
        source: "phone",
        reservedEntryId: randomUUID(),
        stage: "new",
        note: "",
        isArchived: false,
        createdAt,
        updatedAt: createdAt,
      });
      return { id };
    },
    getInquiryBoard: () => ({
      items: receivedInquiries.filter(({ isArchived }) => !isArchived),
      remainingCounts: { new: 0, contacted: 0, enrolled: 0 },
      nextCursor: null,
    }),
    updateInquiry: ({ path, body }) =>
      Object.assign(findById(receivedInquiries, path.inquiryId), body),
  };
  return { sentInquiries, receivedInquiries, handlers };
}
