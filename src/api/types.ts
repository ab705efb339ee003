import type { components, operations } from "./schema";

export type Schemas = components["schemas"];

export type OperationId = keyof operations;

interface JsonContent<Body> {
  content: { "application/json": Body };
}

export type RequestBody<Id extends OperationId> = operations[Id] extends {
  requestBody: JsonContent<infer Body>;
}
  ? Body
  : never;

export type RequestQuery<Id extends OperationId> = NonNullable<
  operations[Id]["parameters"]["query"]
>;

/** The path parameters, query and body of an operation. */
export type RequestInput<Id extends OperationId> = Pick<
  operations[Id]["parameters"],
  "path" | "query"
> &
  ([RequestBody<Id>] extends [never] ? { body?: never } : { body: RequestBody<Id> });

export type ResponseBody<Id extends OperationId> = operations[Id]["responses"] extends {
  200: JsonContent<infer Body>;
}
  ? Body
  : undefined;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
