import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { AppState } from "react-native";
import type { Schemas } from "../api/types";
import { usePreferencesStore } from "../state/preferences";
import * as en from "./en";
import * as ko from "./ko";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

export function getLanguage(): Schemas["Language"] {
  return i18next.language === "en" ? "en" : "ko";
}

function resolvePreferredLanguage(): Schemas["Language"] {
  const { language } = usePreferencesStore.getState();
  if (language !== "system") return language;
  return getLocales()[0].languageCode === "ko" ? "ko" : "en";
}

function applyPreferredLanguage(): void {
  const language = resolvePreferredLanguage();
  if (language !== i18next.language) void i18next.changeLanguage(language);
}

export async function initializeTranslations(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: resolvePreferredLanguage(),
    resources: { ko: { translation: { ...ko } }, en: { translation: { ...en } } },
    interpolation: { escapeValue: false },
  });
  usePreferencesStore.subscribe(applyPreferredLanguage);
  // Android keeps the app running when the system language changes.
  AppState.addEventListener("change", applyPreferredLanguage);
}
