import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { TextButton } from "../../../components/ui/TextButton";
import { useKiosks, useRevokeKiosk } from "../../../hooks/api/useKiosks";
import { showDialog } from "../../../state/dialog";
import { formatAge } from "../../../utils/dates";

function KioskRow({ kiosk }: { kiosk: Schemas["Kiosk"] }) {
  const { t } = useTranslation();
  const { mutateAsync: revokeKiosk } = useRevokeKiosk();
  const { id, name, lastUsedAt } = kiosk;
  const usage = lastUsedAt
    ? t("kiosk.list.lastUsed", { age: formatAge(lastUsedAt) })
    : t("kiosk.list.unused");

  async function confirmAndRevoke() {
    const isConfirmed = await showDialog({
      title: t("kiosk.list.revokeTitle", { name }),
      message: t("kiosk.list.revokeMessage"),
      confirmLabel: t("kiosk.list.revoke"),
      isDestructive: true,
    });
    if (isConfirmed) await revokeKiosk(id);
  }

  return (
    <ListRow
      leading={<IconTile icon="keypad" tone="warning" />}
      title={name}
      caption={usage}
      trailing={
        <TextButton
          color="dangerText"
          label={t("kiosk.list.revoke")}
          aria-label={t("kiosk.list.revokeLabel", { name })}
          onPress={confirmAndRevoke}
        />
      }
    />
  );
}

export function KioskSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useKiosks();
  return (
    <Section title={t("kiosk.list.title")}>
      {query.data ? (
        <Card variant="list">
          {query.data.items.map((kiosk) => (
            <KioskRow key={kiosk.id} kiosk={kiosk} />
          ))}
          <ListRow
            leading={<IconTile icon="add" tone="neutral" />}
            title={t("kiosk.list.add")}
            caption={t("kiosk.list.addCaption")}
            onPress={() => navigation.navigate("KioskSetup")}
          />
        </Card>
      ) : (
        <SectionFallback query={query} skeleton={<ListCardShape rowCount={1} />} />
      )}
    </Section>
  );
}
