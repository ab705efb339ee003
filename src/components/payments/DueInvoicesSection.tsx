import { useTranslation } from "react-i18next";
import { useRosterLinks } from "../../hooks/api/useRosterLinks";
import { formatDate } from "../../utils/dates";
import { describeInvoice, isUnpaid } from "../../utils/roster/invoices";
import { AmountListRow } from "../money/AmountListRow";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { Tag } from "../ui/Tag";

/** The fees that a family owes its linked academies, for one child or for all. */
export function DueInvoicesSection({ childId }: { childId?: string }) {
  const { t } = useTranslation();
  const dueItems = (useRosterLinks().data?.items ?? [])
    .filter((link) => childId === undefined || link.childId === childId)
    .flatMap((link) => link.invoices.filter(isUnpaid).map((invoice) => ({ link, invoice })));
  if (dueItems.length === 0) return null;

  return (
    <Section title={t("payments.familyDue")}>
      <Card variant="list">
        {dueItems.map(({ link, invoice }) => {
          const key = link.rosterEntryId + invoice.month;
          const rowProps = {
            leading: <IconTile icon="wallet" tone="warning" />,
            title: link.academyName,
            caption: `${link.childName} · ${formatDate(invoice.dueOn, "monthDay")}`,
            tags: <Tag {...describeInvoice(invoice)} />,
          };
          return invoice.amountKRW === null ? (
            <ListRow key={key} {...rowProps} />
          ) : (
            <AmountListRow key={key} {...rowProps} amountKRW={invoice.amountKRW} />
          );
        })}
      </Card>
    </Section>
  );
}
