import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { AcademyTile } from "../../../components/academy/AcademyTile";
import { Sheet } from "../../../components/overlays/Sheet";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useBuildingAcademies } from "../../../hooks/api/useAcademies";
import { useSheet } from "../../../hooks/useSheet";
import { formatFloor, formatSubjects } from "../../../utils/directory/academyText";
import { joinParts } from "../../../utils/joinParts";
import { formatMoney } from "../../../utils/money";

const PREVIEW_COUNT = 3;
const SHEET_PAGE_SIZE = 30;

/** The other academies at this address. Renders nothing until some are known. */
export function BuildingSection({ academyId }: { academyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const academies = useBuildingAcademies(academyId).data?.items ?? [];
  if (academies.length === 0) return null;

  const title = t("academyDetail.building.title", { count: academies.length });
  const showAllAction = { label: t("academyDetail.building.showAll"), onPress: sheet.open };
  const renderRow = (academy: Schemas["BuildingAcademy"]) => (
    <ListRow
      key={academy.id}
      leading={<AcademyTile academy={academy} size={40} />}
      title={academy.name}
      caption={joinParts([
        academy.floor !== null && formatFloor(academy.floor),
        formatSubjects(academy.subjects),
        academy.monthlyTotalKRW === null
          ? t("search.card.undisclosed")
          : t("academyDetail.building.price", { amount: formatMoney(academy.monthlyTotalKRW) }),
      ])}
      onPress={() => {
        sheet.close();
        navigation.navigate("AcademyDetail", { academyId: academy.id });
      }}
    />
  );

  return (
    <Section title={title} action={academies.length > PREVIEW_COUNT ? showAllAction : undefined}>
      <Card variant="list">{academies.slice(0, PREVIEW_COUNT).map(renderRow)}</Card>
      <Sheet title={title} {...sheet.props}>
        <ExpandableList items={academies} pageSize={SHEET_PAGE_SIZE} renderItem={renderRow} />
      </Sheet>
    </Section>
  );
}
