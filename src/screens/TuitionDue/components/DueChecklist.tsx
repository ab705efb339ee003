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

/** A row keeps its position when it is checked. Invoices and automatic payments have no checkbox. */
export function DueChecklist({ title, items }: { title: string; items: DueItem[] }) {
  const navigation = useNavigation();
  if (items.length === 0) return null;

  function renderLinkRow(item: DueItem, unpaidIcon: "link" | "repeat", onPress: () => void) {
    const icon = isPaid(item) ? "checkmark-circle" : unpaidIcon;
    const leading = <Icon name={icon} size={24} color="primaryText" />;
    return <DueItemRow key={item.key} item={item} leading={leading} onPress={onPress} />;
  }

  function renderItem(item: DueItem) {
    const childId = item.child.id;
    if (item.source === "invoice") {
      return renderLinkRow(item, "link", () =>
        navigation.navigate("FamilyInvoice", { childId, invoiceId: item.invoiceId }),
      );
    }
    if (item.isAutoPaid) {
      return renderLinkRow(item, "repeat", () =>
        navigation.navigate("EnrollmentDetail", { childId, enrollmentId: item.enrollmentId }),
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
