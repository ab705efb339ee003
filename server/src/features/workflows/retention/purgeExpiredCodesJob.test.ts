import { describe, expect, it } from "vitest";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { issueRosterInvite } from "../../academy/rosterLinks/service.ts";
import { issuePairingCode } from "../../family/linking/pairingService.ts";
import { purgeExpiredCodesJob } from "./purgeExpiredCodesJob.ts";

const api = setUpTestApi();

const CODE_ISSUERS_BY_TABLE = {
  link_codes: ({ child, parent }) => issuePairingCode(api, child.id, parent.id),
  async roster_invite_codes({ academy, owner }) {
    const entry = await createRosterEntry(api, academy.id);
    return issueRosterInvite(api, { ...owner, rosterEntryId: entry.id });
  },
};

describe.each(Object.entries(CODE_ISSUERS_BY_TABLE))("a row of %s", (table, issueCode) => {
  it.each([
    { outcome: "kept before", offsetSeconds: -1, expectedRowCount: 1 },
    { outcome: "purged after", offsetSeconds: 1, expectedRowCount: 0 },
  ])("is $outcome it expires", async ({ offsetSeconds, expectedRowCount }) => {
    const { expiresAt } = await issueCode(await createRosterFamily(api));
    api.clock.setTime(expiresAt);
    api.clock.advanceTime({ seconds: offsetSeconds });

    await purgeExpiredCodesJob.execute({}, api);

    expect((await api.pool.query(`SELECT FROM ${table}`)).rowCount).toBe(expectedRowCount);
  });
});
