/**
 * Domains, and the features of each domain, from the top down. Code imports only from what is listed
 * after it, so there is no cycle. test/importZones.test.ts fails for a directory that is not listed.
 */
const FEATURES_BY_DOMAIN = {
  workflows: [
    "academyTransfer",
    "account",
    "childDeletion",
    "familyTuition",
    "familySchedule",
    "health",
    "operatorMail",
    "listingCorrection",
    "retention",
    "revocation",
    "support",
    "suspension",
  ],
  community: ["listingReports", "moderation", "questions", "reviews", "posts", "blocks"],
  academy: [
    "changeRecord",
    "verification",
    "ownership",
    "closing",
    "pricePosition",
    "rosterImport",
    "listing",
    "listingChanges",
    "inquiries",
    "kiosks",
    "roster",
    "rosterLinks",
    "inbox",
    "reports",
    "grades",
    "notices",
    "inboxDelivery",
    "workbook",
    "billing",
    "attendance",
    "entrance",
    "classes",
    "rosterEntries",
    "memberInvites",
    "members",
    "accounts",
    "postCounts",
  ],
  family: ["safety", "household", "enrollments", "linking", "children", "accessChanges"],
  directory: [
    "comparisons",
    "favorites",
    "notes",
    "buildings",
    "markers",
    "suggestions",
    "academies",
    "searchIndex",
    "regions",
  ],
  notifications: [],
  identity: [
    "suspensions",
    "emailChange",
    "signIn",
    "idempotency",
    "codes",
    "throttles",
    "sessions",
    "users",
    "audit",
  ],
};

function createZones(parentDirectory, directoryNames) {
  return directoryNames.map((directoryName, index) => ({
    target: `${parentDirectory}/${directoryName}`,
    from: parentDirectory,
    except: directoryNames.slice(index),
    message: `${directoryName} may import only what follows it in eslint.importZones.js.`,
  }));
}

export const importZones = [
  ...createZones("src/features", Object.keys(FEATURES_BY_DOMAIN)),
  ...Object.entries(FEATURES_BY_DOMAIN).flatMap(([domain, features]) =>
    createZones(`src/features/${domain}`, features),
  ),
  {
    target: ["src/db", "src/domain", "src/errors", "src/spreadsheets", "src/time"],
    from: ["src/features", "src/importer"],
    message: "Shared code must not import a feature or the importer.",
  },
  {
    target: "src/**/*[qQ]ueries.ts",
    from: "src/**/*{[sS]ervice,[rR]outes}.ts",
    message: "A query module must not import a service or a route.",
  },
  {
    target: "src/**/*[sS]ervice.ts",
    from: "src/**/*[rR]outes.ts",
    message: "A service must not import a route.",
  },
];
