import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_SEARCH_TEXT_LENGTH } from "../../../api/academies";
import { SearchField } from "../../../components/forms/SearchField";
import { IconButton } from "../../../components/ui/IconButton";
import { SPACE } from "../../../constants/theme";
import { useSheet } from "../../../hooks/useSheet";
import { useRecentSearchStore } from "../../../state/recentSearches";
import { setDraftText, useSearchSessionStore } from "../../../state/search";
import type { Region } from "../../../utils/directory/regions";
import { submitWords } from "../textSearch";
import type { SearchActions } from "../useSearchActions";
import { FilterSheet } from "./FilterSheet";
import { RecentSearchSheet } from "./RecentSearchSheet";

interface SearchInputProps {
  region: Region;
  onRestore: SearchActions["restoreSearch"];
}

export function SearchInput({ region, onRestore }: SearchInputProps) {
  const { t } = useTranslation();
  const text = useSearchSessionStore((state) => state.draftText ?? state.searchText);
  const hasRecentSearches = useRecentSearchStore((state) => state.searches.length > 0);
  const filterSheet = useSheet();
  const recentSheet = useSheet();

  return (
    <View style={styles.container}>
      <SearchField
        label={t("search.textLabel")}
        placeholder={t("search.textPlaceholder")}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={text}
        onChange={setDraftText}
        onSubmitEditing={() => void submitWords(text.trim(), region)}
        trailing={
          <>
            {text === "" && hasRecentSearches && (
              <IconButton
                icon="time-outline"
                color="textMuted"
                label={t("search.offline.recentTitle")}
                onPress={recentSheet.open}
              />
            )}
            <IconButton
              icon="options-outline"
              color="primaryText"
              label={t("search.filters.title")}
              onPress={filterSheet.open}
            />
          </>
        }
      />
      <FilterSheet {...filterSheet.props} />
      <RecentSearchSheet {...recentSheet.props} onRestore={onRestore} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
