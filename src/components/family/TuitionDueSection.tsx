import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFamilyTuition } from "../../hooks/api/useFamilyPlanner";
import { useToday } from "../../hooks/time/useToday";
import type { Child } from "../../types/household";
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

/** The next amounts to pay for `shownChildren`, with a link to the month's whole list. */
export function TuitionDueSection({ shownChildren }: { shownChildren: Child[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const month = today.slice(0, 7);
  const { query, billing, isIncomplete } = useFamilyTuition();
  const items = [
    ...listArrears(shownChildren, billing, today),
    ...listDueItems(shownChildren, billing, month, today),
    ...listEarlyItems(shownChildren, billing, today),
  ];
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
