import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useDeleteRosterLink, useRosterLinks } from "../../hooks/api/useRosterLinks";
import { showDialog } from "../../state/dialog";
import { describeInvoice, isUnpaid } from "../../utils/billing/invoices";
import { formatPaymentDay } from "../../utils/roster/text";
import { SectionFallback } from "../layout/SectionFallback";
import { ListCardShape } from "../skeletons/SkeletonShapes";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { Tag } from "../ui/Tag";
import { TextButton } from "../ui/TextButton";
import { AcceptRosterInviteRow } from "./AcceptRosterInviteRow";

function LinkedAcademyRow({ link }: { link: Schemas["RosterLink"] }) {
  const { t } = useTranslation();
  const deletion = useDeleteRosterLink();
  const { childId, rosterEntryId, academyName, status } = link;
  const settledInvoice = link.invoices.some(isUnpaid) ? undefined : link.invoices.at(-1);
  const statusCaption =
    status === "active"
      ? `${t("billing.paymentDay")} · ${formatPaymentDay(link.paymentDay)}`
      : t(`roster.status.${status}`);

  async function confirmAndUnlink() {
    const isConfirmed = await showDialog({
      title: t("roster.links.unlinkTitle", { academyName }),
      message: t("roster.links.unlinkMessage"),
      confirmLabel: t("roster.family.unlink"),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.mutateAsync({ childId, rosterEntryId });
  }

  return (
    <ListRow
      leading={<IconTile icon="school" />}
      title={academyName}
      caption={link.isAccountClosed ? t("roster.links.accountClosed") : statusCaption}
      tags={
        <>
          {settledInvoice && <Tag {...describeInvoice(settledInvoice)} />}
          {status === "active" && !link.isAccountClosed && (
            <Tag
              icon="keypad"
              label={`${t("familyInvites.attendanceNumber.label")} ${link.attendanceNumber}`}
            />
          )}
        </>
      }
      trailing={
        <TextButton
          label={t("roster.family.unlink")}
          color="dangerText"
          onPress={confirmAndUnlink}
        />
      }
    />
  );
}

export function LinkedAcademiesSection({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRosterLinks();
  const links = query.data?.items.filter((link) => link.childId === childId) ?? [];

  return (
    <Section title={t("roster.links.title")}>
      {!query.data && <SectionFallback query={query} skeleton={<ListCardShape rowCount={1} />} />}
      {links.length > 0 && (
        <Card variant="list">
          {links.map((link) => (
            <LinkedAcademyRow key={link.rosterEntryId} link={link} />
          ))}
          <ListRow
            leading={<IconTile icon="receipt" tone="warning" />}
            title={t("billing.family.title")}
            onPress={() => navigation.navigate("FamilyInvoices", { childId })}
          />
        </Card>
      )}
      <AcceptRosterInviteRow childId={childId} />
    </Section>
  );
}
