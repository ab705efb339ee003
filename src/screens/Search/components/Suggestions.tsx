import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { AcademyRow } from "../../../components/academy/AcademyRow";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { LinkRow } from "../../../components/ui/LinkRow";
import { Section } from "../../../components/ui/Section";
import { useSuggestions } from "../../../hooks/api/useSuggestions";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import type { SearchCriteria } from "../../../utils/directory/searchCriteria";
import { submitLiteralText } from "../textSearch";
import { FilterSuggestionRow } from "./FilterSuggestionRow";
import { SportsSchoolNotice } from "./SportsSchoolNotice";

export function Suggestions({ text, criteria }: { text: string; criteria: SearchCriteria }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSuggestions({ ...criteria.region, searchText: useDebouncedValue(text) });
  const { filters = [], academies = [], isSportsSchoolSearch } = query.data ?? {};
  const hasNoMatch = query.isSuccess && filters.length + academies.length === 0;

  function searchForText() {
    Keyboard.dismiss();
    void submitLiteralText(text, criteria.region);
  }

  function openAcademy(academyId: string) {
    Keyboard.dismiss();
    navigation.navigate("AcademyDetail", { academyId });
  }

  return (
    <ScrollContent>
      <LinkRow
        icon="search"
        label={t("search.suggestions.searchFor", { text })}
        onPress={searchForText}
      />
      {isSportsSchoolSearch && <SportsSchoolNotice />}
      {filters.length > 0 && (
        <Section title={t("search.suggestions.filters")}>
          <Card variant="list">
            {filters.map((suggestion) => (
              <FilterSuggestionRow
                key={JSON.stringify(suggestion)}
                suggestion={suggestion}
                criteria={criteria}
              />
            ))}
          </Card>
        </Section>
      )}
      {academies.length > 0 && (
        <Section title={t("search.suggestions.academies")}>
          <Card variant="list">
            {academies.map((academy) => (
              <AcademyRow
                key={academy.id}
                academy={academy}
                onPress={() => openAcademy(academy.id)}
              />
            ))}
          </Card>
        </Section>
      )}
      {hasNoMatch && !isSportsSchoolSearch && <Footnote>{t("search.empty.nameMessage")}</Footnote>}
      {!query.data && <SectionFallback query={query} skeleton={<ListCardShape />} />}
    </ScrollContent>
  );
}
