import express from "express";
import supertest from "supertest";
import { expect, it } from "vitest";
import { createAppLinkRouter } from "./appLinkRouter.ts";
import { appLinkSettingsSchema } from "./appLinkSettings.ts";

function createClient(settings = {}) {
  return supertest(express().use(createAppLinkRouter(appLinkSettingsSchema.parse(settings))));
}

it("links the invite page to a configured store", async () => {
  const { text } = await createClient({ APP_STORE_URL: "https://example.com/app" }).get("/invite");

  expect(text).toContain('href="https://example.com/app"');
});

it("associates the invite path with IOS_APP_ID", async () => {
  const client = createClient({ IOS_APP_ID: "ABCDE12345.kr.hakwongil.app" });

  const { body } = await client.get("/.well-known/apple-app-site-association");

  expect(body.applinks.details[0].appIDs).toEqual(["ABCDE12345.kr.hakwongil.app"]);
});

it("associates the host with ANDROID_CERTIFICATE_SHA256", async () => {
  const fingerprint = Array(32).fill("AB").join(":");
  const client = createClient({ ANDROID_CERTIFICATE_SHA256: fingerprint });

  const { body } = await client.get("/.well-known/assetlinks.json");

  expect(body[0].target.sha256_cert_fingerprints).toEqual([fingerprint]);
});
