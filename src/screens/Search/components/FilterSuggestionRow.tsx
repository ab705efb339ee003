import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { Schemas } from "../../../api/types";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { applyFilterSuggestion } from "../../../state/search";
import { formatSelection } from "../../../utils/directory/priceText";
import { formatRegion, formatRegionName } from "../../../utils/directory/regions";
import type { SearchCriteria } from "../../../utils/directory/searchCriteria";
import { formatNumber } from "../../../utils/money";

interface FilterSuggestionRowProps {
  suggestion: Schemas["FilterSuggestion"];
  criteria: SearchCriteria;
}

export function FilterSuggestionRow({ suggestion, criteria }: FilterSuggestionRowProps) {
  const { t } = useTranslation();
  const { region, subjects, grade, searchText, academyCount } = suggestion;
  const words = [
    region && formatRegionName(region),
    searchText && `“${searchText}”`,
    formatSelection({ subject: subjects, grade: grade ?? undefined }),
  ];
  const regionName = formatRegion(region ?? criteria.region);
  // With an academyCount of 0, the result list still offers the academies with unknown values.
  const regionCaption =
    academyCount > 0
      ? t("search.suggestions.regionCount", {
          region: regionName,
          amount: formatNumber(academyCount),
        })
      : regionName;
  // academyCount covers the whole country when neither the words nor the criteria name a region.
  const caption = criteria.isNearby && !region ? t("search.nearby") : regionCaption;

  return (
    <ListRow
      leading={<IconTile icon={region ? "location" : "options"} size={40} />}
      title={t("search.suggestions.filterTitle", { words: words.filter(Boolean).join(" ") })}
      caption={caption}
      onPress={() => {
        Keyboard.dismiss();
        applyFilterSuggestion(suggestion);
      }}
    />
  );
}
