import { z } from "zod";

export const languageModelSettingsSchema = z.object({
  /** The base address of a llama.cpp, Ollama or vLLM server, with or without /v1. */
  REPORT_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** Ollama requires it. A server that has one model does not. */
  REPORT_MODEL_NAME: z.string().trim().min(1).optional(),
  REPORT_MODEL_API_KEY: z.string().trim().min(1).optional(),
  REPORT_MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(600_000).default(120_000),
});
export type LanguageModelSettings = z.output<typeof languageModelSettingsSchema>;

export interface ChatMessage {
  role: "system" | "user";
  content: string;
}

const MAX_COMPLETION_TOKENS = 800;
const TEMPERATURE = 0.4;

/** Some chat templates put the opening tag in the prompt, so the reply has only the closing one. */
const REASONING_PATTERN = /^.*<\/think>|<think>.*$/gs;

const completionSchema = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.literal("stop"), message: z.object({ content: z.string() }) }),
  ]),
});

/** Returns null when REPORT_MODEL_URL is not set. */
export function createChatCompletionClient(settings: LanguageModelSettings) {
  const { REPORT_MODEL_URL: baseUrl, REPORT_MODEL_API_KEY: apiKey } = settings;
  if (!baseUrl) return null;
  const url = `${baseUrl.replace(/(\/v1)?\/?$/, "")}/v1/chat/completions`;
  const headers = new Headers({ "Content-Type": "application/json" });
  if (apiKey) headers.set("Authorization", `Bearer ${apiKey}`);

  return {
    /** Rejects unless the model finishes a non-empty reply. */
    async requestCompletion(messages: ChatMessage[]): Promise<string> {
      const response = await fetch(url, {
        method: "POST",
        headers,
        body: JSON.stringify({
          model: settings.REPORT_MODEL_NAME,
          messages,
          stream: false,
          temperature: TEMPERATURE,
          max_tokens: MAX_COMPLETION_TOKENS,
          reasoning_effort: "none",
        }),
        redirect: "error",
        signal: AbortSignal.timeout(settings.REPORT_MODEL_TIMEOUT_MS),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`chat completion returned HTTP ${response.status}`);
      }
      const [choice] = completionSchema.parse(await response.json()).choices;
      const text = choice.message.content.replace(REASONING_PATTERN, "").trim();
      if (text === "") throw new Error("chat completion has no content outside <think> blocks");
      return text;
    },
  };
}
