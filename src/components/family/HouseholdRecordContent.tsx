import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../layout/QueryContent";
import { ScrollContent } from "../layout/ScrollContent";
import { HeroCardShape, ListCardShape } from "../skeletons/SkeletonShapes";
import { EmptyState } from "../ui/EmptyState";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { RefusedHouseholdEdits } from "./RefusedHouseholdEdits";

interface HouseholdRecordContentProps {
  query: UseQueryResult;
  /** Undefined when the household has no such record. */
  children?: ReactNode;
}

/** The scrolling body of a screen about one child or enrollment, which may have been deleted. */
export function HouseholdRecordContent({ query, children }: HouseholdRecordContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skeleton = (
    <>
      <HeroCardShape bodyHeight={44} />
      <ListCardShape rowCount={2} />
    </>
  );

  return (
    <ScrollContent onRefresh={invalidateAccountQueries}>
      <RefusedHouseholdEdits />
      <QueryContent query={query} skeleton={skeleton}>
        {() =>
          children ?? (
            <EmptyState
              title={t("family.missingTitle")}
              message={t("family.missingMessage")}
              action={{ label: t("common.confirm"), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryContent>
    </ScrollContent>
  );
}
