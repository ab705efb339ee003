import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { usePricePosition } from "../../hooks/api/usePricePosition";
import { GroupSelector } from "./components/GroupSelector";
import { PositionReport } from "./components/PositionReport";

const DEFAULT_GROUP: Schemas["PriceGroup"] = { subject: null, gradeBand: null };

export function PricePositionScreen() {
  const { t } = useTranslation();
  const [requestedGroup, setRequestedGroup] = useState(DEFAULT_GROUP);
  const query = usePricePosition(requestedGroup);
  // The options come from the first response, so they remain when another group fails to load.
  const groups = usePricePosition(DEFAULT_GROUP).data?.groups ?? [];
  const loadedGroup = query.isPlaceholderData ? null : query.data?.position;

  return (
    <StackScreen title={t("pricePosition.title")}>
      <ScrollContent onRefresh={query.refetch}>
        <GroupSelector
          groups={groups}
          value={loadedGroup ?? requestedGroup}
          onChange={setRequestedGroup}
        />
        <QueryContent
          query={query}
          skeleton={
            <>
              <HeroCardShape bodyHeight={160} />
              <ListCardShape rowCount={2} />
            </>
          }
        >
          {(report) => <PositionReport report={report} isOutdated={query.isPlaceholderData} />}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
