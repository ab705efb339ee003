import type { OperationId, RequestInput, ResponseBody } from "../../src/api/types";

type FakeHandler<Id extends OperationId> = (
  input: RequestInput<Id>,
) => ResponseBody<Id> extends undefined ? unknown : ResponseBody<Id>;

/** Handlers store and return records. They repeat no business rule of the server. */
export type FakeHandlers = { [Id in OperationId]?: FakeHandler<Id> };
