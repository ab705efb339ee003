import { format } from "node:util";

/** Fails each test that calls console.error or console.warn without a spy. */
export function failOnConsole(): void {
  const loggedErrors: Error[] = [];

  // The code under test could catch a throw from the console method, so afterEach throws.
  for (const method of ["error", "warn"] as const) {
    console[method] = (...values: unknown[]) => {
      loggedErrors.push(new Error(`console.${method}: ${format(...values)}`));
    };
  }

  afterEach(() => {
    const [firstError] = loggedErrors.splice(0);
    if (firstError) throw firstError;
  });
}
