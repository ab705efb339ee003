import type { Request } from "express";
import type { Language } from "../domain/enums.ts";

export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages("ko", "en") === "en" ? "en" : "ko";
}
