import { useTranslation } from "react-i18next";
import { RegionSheet } from "../../../components/regions/RegionSheet";
import { Button } from "../../../components/ui/Button";
import type { Action } from "../../../hooks/useAction";
import { useSheet } from "../../../hooks/useSheet";
import { selectSearchRegion } from "../../../state/search";

/** Invites the user to choose a region while the list covers the country. */
export function RegionPrompt({ onSelectNearby }: { onSelectNearby: Action }) {
  const { t } = useTranslation();
  const sheet = useSheet();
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
        value={{}}
        onChange={selectSearchRegion}
        onSelectNearby={onSelectNearby}
      />
    </>
  );
}
