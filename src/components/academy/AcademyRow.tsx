import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import type { Action } from "../../hooks/useAction";
import { formatRegion } from "../../utils/directory/regions";
import { joinParts } from "../../utils/joinParts";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { AcademyTile } from "./AcademyTile";

interface AcademyRowProps {
  academy: Schemas["AcademyCard"];
  onPress: Action;
}

/** Identifies an academy by its name, region and road. */
export function AcademyRow({ academy, onPress }: AcademyRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<AcademyTile academy={academy} size={40} />}
      title={academy.name}
      caption={joinParts([formatRegion(academy), academy.road])}
      tags={academy.isVerified && <Tag tone="primary" label={t("search.card.verified")} />}
      onPress={onPress}
    />
  );
}
