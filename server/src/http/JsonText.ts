/**
 * A top-level response field that PostgreSQL has already serialized. For a long list, parsing and
 * serializing it again would take a quarter of the request's time.
 */
// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- Value exists so that the compiler checks it against the response schema.
export class JsonText<Value> {
  declare readonly value: Value;
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

export type WithJsonText<Body> = { [Name in keyof Body]: Body[Name] | JsonText<Body[Name]> };

function hasJsonText(body: unknown): body is Record<string, unknown> {
  return body instanceof Object && Object.values(body).some((value) => value instanceof JsonText);
}

export function serializeResponseBody(body: unknown): string {
  if (!hasJsonText(body)) return JSON.stringify(body);

  const fields = Object.entries(body)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `"${name}":${value instanceof JsonText ? value.text : JSON.stringify(value)}`,
    );
  return `{${fields.join(",")}}`;
}
