import { generateKeyPairSync } from "node:crypto";
import { describe, expect, it } from "vitest";
import { systemClock } from "../../time/clock.ts";
import { createPushClients } from "./createPushClients.ts";

const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
const ecPem = privateKey.export({ type: "pkcs8", format: "pem" }).toString();

describe("createPushClients", () => {
  it("returns no client without settings", () => {
    expect(createPushClients({}, systemClock)).toEqual({});
  });

  it("accepts a key whose line breaks are escaped", () => {
    const environment = {
      APNS_TEAM_ID: "TEAM",
      APNS_KEY_ID: "KEY",
      APNS_BUNDLE_ID: "com.example.hakwongil",
      APNS_PRIVATE_KEY: ecPem.replaceAll("\n", "\\n"),
    };

    expect(Object.keys(createPushClients(environment, systemClock))).toEqual([
      "apns",
      "apnsSandbox",
    ]);
  });

  it("names the missing variables of a partly set group", () => {
    expect(() => createPushClients({ FCM_PROJECT_ID: "hakwongil" }, systemClock)).toThrow(
      /FCM_CLIENT_EMAIL: is required\n.*FCM_PRIVATE_KEY: is required/,
    );
  });

  it.each([
    { description: "a file name", value: "key.pem" },
    { description: "an EC key", value: ecPem },
  ])("rejects $description as FCM_PRIVATE_KEY", ({ value }) => {
    expect(() => createPushClients({ FCM_PRIVATE_KEY: value }, systemClock)).toThrow(
      "FCM_PRIVATE_KEY: must be an RSA private key in PEM format",
    );
  });
});
