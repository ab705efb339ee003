import { Router } from "express";
import helmet from "helmet";
import { getRequestLanguage } from "../../../http/language.ts";
import type { AppLinkSettings } from "./appLinkSettings.ts";
import { INVITE_PAGE_SCRIPT, renderInvitePage } from "./invitePage.ts";

/** Serves the invite page, and the files with which iOS and Android open its URL in the app. */
export function createAppLinkRouter(settings: AppLinkSettings): Router {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERTIFICATE_SHA256 } = settings;
  const router = Router();

  router.get("/invite", helmet(), (request, response) => {
    response.vary("Accept-Language").send(renderInvitePage(getRequestLanguage(request), settings));
  });
  router.get("/invite.js", (_request, response) => {
    response.type("js").send(INVITE_PAGE_SCRIPT);
  });
  if (IOS_APP_ID) {
    const details = [{ appIDs: [IOS_APP_ID], components: [{ "/": "*/invite" }] }];
    router.get("/.well-known/apple-app-site-association", (_request, response) => {
      response.json({ applinks: { details } });
    });
  }
  if (ANDROID_CERTIFICATE_SHA256) {
    const target = {
      namespace: "android_app",
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: [ANDROID_CERTIFICATE_SHA256],
    };
    router.get("/.well-known/assetlinks.json", (_request, response) => {
      response.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
    });
  }
  return router;
}
