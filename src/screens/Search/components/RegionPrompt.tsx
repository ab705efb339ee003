import { useTranslation } from "react-i18next";
import { RegionSheet } from "../../../components/regions/RegionSheet";
import { Button } from "../../../components/ui/Button";
import { useSheet } from "../../../hooks/useSheet";
import { updateSearch, useSearchSessionStore, useSearchStore } from "../../../state/search";

/** Invites the user to choose a region while the list covers the country with no name to match. */
export function RegionPrompt() {
  const { t } = useTranslation();
  const region = useSearchStore((state) => state.region);
  const hasNameQuery = useSearchSessionStore((state) => state.nameQuery !== "");
  const sheet = useSheet();
  if (region.sido || hasNameQuery) return null;

  return (
    <>
      <Button
        variant="dashed"
        icon="location-outline"
        label={t("search.regionPrompt")}
        onPress={sheet.open}
      />
      <RegionSheet
        {...sheet.props}
        value={region}
        onChange={(value) => updateSearch({ region: value })}
      />
    </>
  );
}
