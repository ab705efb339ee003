import { z } from "zod";

export const neisSettingsSchema = z.object({
  /** Without a key, the weekly directory synchronization does nothing. */
  NEIS_API_KEY: z.string().trim().min(1).optional(),
  NEIS_API_URL: z.url().default("https://open.neis.go.kr/hub/acaInsTiInfo"),
});
