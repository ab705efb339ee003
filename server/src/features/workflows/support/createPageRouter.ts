import { Router } from "express";
import helmet from "helmet";
import { renderAccountDeletionPage } from "./accountDeletionPage.ts";
import { renderPrivacyPolicyPage, renderTermsPage } from "./legalPages.ts";

/** Serves the public pages that the store listings link to. */
export function createPageRouter(supportEmail: string): Router {
  const htmlByPath = {
    "/account-deletion": renderAccountDeletionPage(supportEmail),
    "/privacy-policy": renderPrivacyPolicyPage(supportEmail),
    "/terms": renderTermsPage(supportEmail),
  };
  const router = Router();
  for (const [path, html] of Object.entries(htmlByPath)) {
    router.get(path, helmet(), (_request, response) => {
      response.send(html);
    });
  }
  return router;
}
