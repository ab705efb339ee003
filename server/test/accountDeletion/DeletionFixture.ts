import type { Role } from "../../src/domain/enums.ts";
import type { Scenario } from "../authorization/scenario.ts";
import type { TestApi } from "../testApi.ts";

/**
 * The default export of each file in fixtures/. It creates a feature's records for the scenario's
 * parent, student and director, and returns the text that each one's deletion must erase.
 */
export type DeletionFixture = (
  scenario: Scenario,
  api: TestApi,
) => Promise<Partial<Record<Role, string[]>>>;
