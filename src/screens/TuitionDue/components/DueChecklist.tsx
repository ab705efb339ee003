import { useNavigation } from "@react-navigation/native";
import { DueItemRow } from "../../../components/family/DueItemRow";
import { Card } from "../../../components/ui/Card";
import { CheckMark } from "../../../components/ui/CheckMark";
import { Icon } from "../../../components/ui/Icon";
import { Section } from "../../../components/ui/Section";
import { enqueueEdit } from "../../../sync/editQueue";
import { getSeoulDate } from "../../../utils/dates";
import { isPaid, type DueItem } from "../../../utils/family/dueItems";

function togglePaid(item: DueItem & { source: "enrollment" }): void {
  const { child, enrollmentId, month, label } = item;
  const path = { childId: child.id, enrollmentId, month };
  enqueueEdit(
    isPaid(item)
      ? { operationId: "unmarkMonthPaid", input: { path }, label }
      : { operationId: "markMonthPaid", input: { path, body: { paidOn: getSeoulDate() } }, label },
  );
}

/** A row keeps its position when it is checked. Only the academy settles an invoice. */
export function DueChecklist({ title, items }: { title: string; items: DueItem[] }) {
  const navigation = useNavigation();
  if (items.length === 0) return null;

  function renderItem(item: DueItem) {
    if (item.source === "invoice") {
      const icon = isPaid(item) ? "checkmark-circle" : "link";
      return (
        <DueItemRow
          key={item.key}
          item={item}
          leading={<Icon name={icon} size={24} color="primaryText" />}
          onPress={() =>
            navigation.navigate("FamilyInvoice", {
              childId: item.child.id,
              invoiceId: item.invoiceId,
            })
          }
        />
      );
    }
    return (
      <DueItemRow
        key={item.key}
        item={item}
        role="checkbox"
        aria-checked={isPaid(item)}
        leading={<CheckMark isChecked={isPaid(item)} />}
        onPress={() => togglePaid(item)}
      />
    );
  }

  return (
    <Section title={title}>
      <Card variant="list">{items.map(renderItem)}</Card>
    </Section>
  );
}
