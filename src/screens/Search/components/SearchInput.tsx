import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_SEARCH_TEXT_LENGTH } from "../../../api/academies";
import { SearchField } from "../../../components/forms/SearchField";
import { IconButton } from "../../../components/ui/IconButton";
import { SPACE } from "../../../constants/theme";
import { fetchSuggestions } from "../../../hooks/api/useSuggestions";
import { useSheet } from "../../../hooks/useSheet";
import {
  applyFilterSuggestion,
  setDraftText,
  submitSearchText,
  useSearchSessionStore,
} from "../../../state/search";
import type { Region } from "../../../utils/directory/regions";
import { chooseFilterSuggestion, chooseOtherRegion } from "../../../utils/directory/suggestions";
import { FilterSheet } from "./FilterSheet";

/** Searches for the text at once, then turns the words that name filters into chips. */
async function submitWords(searchText: string, region: Region): Promise<void> {
  submitSearchText(searchText);
  const suggestions = await fetchSuggestions({ ...region, searchText });
  if (!suggestions) return;

  const suggestion =
    chooseFilterSuggestion(suggestions.filters, region) ?? chooseOtherRegion(suggestions, region);
  const session = useSearchSessionStore.getState();
  const isTextUnchanged = session.draftText === null && session.searchText === searchText;
  if (suggestion && isTextUnchanged) applyFilterSuggestion(suggestion);
}

export function SearchInput({ region }: { region: Region }) {
  const { t } = useTranslation();
  const text = useSearchSessionStore((state) => state.draftText ?? state.searchText);
  const filterSheet = useSheet();

  return (
    <View style={styles.container}>
      <SearchField
        label={t("search.textLabel")}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={text}
        onChange={setDraftText}
        onSubmitEditing={() => void submitWords(text.trim(), region)}
        trailing={
          <IconButton
            icon="options-outline"
            color="primaryText"
            label={t("search.filters.title")}
            onPress={filterSheet.open}
          />
        }
      />
      <FilterSheet {...filterSheet.props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
