import { useTranslation } from "react-i18next";
import type { AcademySearchQuery } from "../../api/academies";
import type { Schemas } from "../../api/types";
import { useAcademySearch } from "../../hooks/api/useAcademies";
import { NextPageStatus } from "../layout/NextPageStatus";
import { QueryFallback } from "../layout/QueryFallback";
import { ListCardShape } from "../skeletons/SkeletonShapes";
import { Column } from "../ui/Flex";
import { Footnote } from "../ui/Footnote";
import { AcademyRow } from "./AcademyRow";

interface AcademyPickerResultsProps {
  searchQuery: AcademySearchQuery;
  onSelect: (academy: Schemas["AcademyCard"]) => unknown;
}

export function AcademyPickerResults({ searchQuery, onSelect }: AcademyPickerResultsProps) {
  const { t } = useTranslation();
  const query = useAcademySearch(searchQuery);
  const academies = query.data?.pages.flatMap((page) => page.items);
  if (!academies) return <QueryFallback query={query} skeleton={<ListCardShape />} />;
  if (academies.length === 0) return <Footnote>{t("search.picker.noMatch")}</Footnote>;

  return (
    <Column>
      {academies.map((academy) => (
        <AcademyRow key={academy.id} academy={academy} onPress={() => onSelect(academy)} />
      ))}
      {query.hasNextPage && <NextPageStatus query={query} />}
    </Column>
  );
}
