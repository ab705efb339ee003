import { z } from "zod";
import { taxServiceSettingsSchema } from "./integrations/businessRegistry/taxServiceClient.ts";
import { smtpSettingsSchema } from "./integrations/mail/smtpMailer.ts";
import { serverSettingsSchema } from "./settings.ts";

export const productionSettingsSchema = z.object({
  ...serverSettingsSchema.shape,
  ...smtpSettingsSchema.shape,
  ...taxServiceSettingsSchema.shape,
  /** No default is safe: behind a proxy, 0 would give all guests one address and one limit. */
  TRUSTED_PROXY_COUNT: z.string().regex(/^\d+$/, "must be an integer from 0").transform(Number),
});
