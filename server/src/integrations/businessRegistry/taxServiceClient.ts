import { unescape } from "node:querystring";
import { z } from "zod";
import { BusinessRegistryError, type BusinessRegistry } from "./BusinessRegistry.ts";

export const taxServiceSettingsSchema = z.object({
  /** The Encoding or Decoding form of the data.go.kr key. Without it, verifications stay pending. */
  TAX_SERVICE_API_KEY: z.string().trim().min(1).optional(),
  TAX_SERVICE_API_URL: z.url().default("https://api.odcloud.kr/api/nts-businessman/v1"),
});
type TaxServiceSettings = z.output<typeof taxServiceSettingsSchema>;

const STATUSES_BY_CODE = {
  "01": "active",
  "02": "suspended",
  "03": "closed",
  "": "unregistered",
} as const;

const statusItemSchema = z.object({ b_stt_cd: z.enum(["01", "02", "03", ""]) });
const validationItemSchema = z.object({ valid: z.enum(["01", "02"]) });

const ERROR_CODE_PATTERN = /"(?:status_code|code)"\s*:\s*"?([A-Z_]{1,40}|-?\d{1,5})/;

interface TaxRequest<Item> {
  operation: "status" | "validate";
  body: object;
  itemSchema: z.ZodType<Item>;
  timeoutMs: number;
}

async function requestItem<Item>(
  { TAX_SERVICE_API_KEY: apiKey, TAX_SERVICE_API_URL: baseUrl }: TaxServiceSettings,
  { operation, body, itemSchema, timeoutMs }: TaxRequest<Item>,
): Promise<Item> {
  if (!apiKey) throw new BusinessRegistryError("TAX_SERVICE_API_KEY is not set");

  // Decoding first makes both forms of the key arrive encoded exactly once.
  const query = new URLSearchParams({ serviceKey: unescape(apiKey) });
  try {
    const response = await fetch(`${baseUrl}/${operation}?${query.toString()}`, {
      method: "POST",
      headers: { "Content-Type": "application/json", Accept: "application/json" },
      body: JSON.stringify(body),
      redirect: "error",
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      const errorCode = ERROR_CODE_PATTERN.exec(await response.text())?.[1] ?? "none";
      throw new BusinessRegistryError(
        `tax service ${operation} returned HTTP ${response.status}, code ${errorCode}`,
      );
    }
    return z.object({ data: z.tuple([itemSchema]) }).parse(await response.json()).data[0];
  } catch (error) {
    if (error instanceof BusinessRegistryError) throw error;
    // The original error can quote the URL, which contains the key, so only its name is kept.
    const errorName = error instanceof Error ? error.name : "an unknown error";
    throw new BusinessRegistryError(`tax service ${operation} failed with ${errorName}`);
  }
}

/** The National Tax Service's business registration API, data.go.kr dataset 15081808. */
export function createTaxServiceClient(settings: TaxServiceSettings): BusinessRegistry {
  return {
    async getStatus(businessNo, timeoutMs) {
      const item = await requestItem(settings, {
        operation: "status",
        body: { b_no: [businessNo] },
        itemSchema: statusItemSchema,
        timeoutMs,
      });
      return STATUSES_BY_CODE[item.b_stt_cd];
    },

    async matchRegistration(registration, timeoutMs) {
      const business = {
        b_no: registration.businessNo,
        start_dt: registration.openingDate.replaceAll("-", ""),
        p_nm: registration.representativeName,
        b_nm: registration.tradeName,
        b_adr: registration.district,
      };
      const item = await requestItem(settings, {
        operation: "validate",
        body: { businesses: [business] },
        itemSchema: validationItemSchema,
        timeoutMs,
      });
      return item.valid === "01";
    },
  };
}
