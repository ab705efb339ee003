import { useTranslation } from "react-i18next";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { useSheet } from "../../../hooks/useSheet";
import {
  updatePreferences,
  usePreferencesStore,
  type Preferences,
} from "../../../state/preferences";

const THEMES: Preferences["theme"][] = ["system", "light", "dark"];
const LANGUAGES: Preferences["language"][] = ["system", "ko", "en"];

export function PreferenceRows() {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const themeSheet = useSheet();
  const languageSheet = useSheet();

  return (
    <>
      <SettingsRow
        icon="moon"
        tone="secondary"
        title={t("more.theme.title")}
        value={t(`more.theme.${preferences.theme}`)}
        onPress={themeSheet.open}
      />
      <SettingsRow
        icon="language"
        tone="primary"
        title={t("more.language.title")}
        value={t(`more.language.${preferences.language}`)}
        onPress={languageSheet.open}
      />
      <OptionSheet
        {...themeSheet.props}
        title={t("more.theme.title")}
        options={THEMES.map((value) => ({ value, label: t(`more.theme.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
      <OptionSheet
        {...languageSheet.props}
        title={t("more.language.title")}
        options={LANGUAGES.map((value) => ({ value, label: t(`more.language.${value}`) }))}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
    </>
  );
}
