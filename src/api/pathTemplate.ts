/** Replaces each {name} in an OpenAPI path with its encoded value. */
export function fillPathTemplate(
  template: string,
  values: Record<string, string | number> = {},
): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(values[name] ?? ""),
  );
}
