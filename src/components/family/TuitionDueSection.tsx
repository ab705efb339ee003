import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFamilyTuition } from "../../hooks/api/useFamilyPlanner";
import { useHousehold } from "../../hooks/api/useHousehold";
import { useToday } from "../../hooks/time/useToday";
import { formatDate } from "../../utils/dates";
import {
  isPaid,
  listArrears,
  listDueItems,
  listEarlyItems,
  type DueItem,
} from "../../utils/family/dueItems";
import { SectionFallback } from "../layout/SectionFallback";
import { ListCardShape } from "../skeletons/SkeletonShapes";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { DueItemRow } from "./DueItemRow";

const MAX_ROW_COUNT = 3;

/** The next amounts to pay for `childId` or else every child, with a link to the whole list. */
export function TuitionDueSection({ childId }: { childId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const month = today.slice(0, 7);
  const { query, billing, isIncomplete } = useFamilyTuition();
  const children = useHousehold().household?.children ?? [];
  const items = [
    ...listArrears(children, billing, today),
    ...listDueItems(children, billing, month),
    ...listEarlyItems(children, billing, today),
  ].filter(({ child }) => childId === undefined || child.id === childId);
  if (items.length === 0) return null;

  const openItems = items.filter((item) => !isPaid(item));
  const openList = () => navigation.navigate("TuitionDue");

  function openItem(item: DueItem) {
    if (item.source === "enrollment") openList();
    else
      navigation.navigate("FamilyInvoice", { childId: item.child.id, invoiceId: item.invoiceId });
  }

  return (
    <Section
      title={t("planner.due.title")}
      action={{ label: t("planner.due.seeAll"), onPress: openList }}
    >
      {!query.isFetched ? (
        <SectionFallback query={query} skeleton={<ListCardShape rowCount={2} />} />
      ) : (
        <Card variant="list">
          {openItems.slice(0, MAX_ROW_COUNT).map((item) => (
            <DueItemRow
              key={item.key}
              item={item}
              leading={
                <IconTile icon="wallet" tone={item.source === "invoice" ? "primary" : "warning"} />
              }
              onPress={() => openItem(item)}
            />
          ))}
          {openItems.length === 0 && (
            <ListRow
              leading={<IconTile icon="checkmark-circle" tone="success" />}
              title={t("planner.due.allPaid", { month: formatDate(month, "month") })}
            />
          )}
        </Card>
      )}
      {isIncomplete && query.isFetched && <Footnote>{t("planner.incomplete")}</Footnote>}
    </Section>
  );
}
