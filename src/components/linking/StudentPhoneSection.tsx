import { useTranslation } from "react-i18next";
import { useRevokeStudentSession, useUnpairStudent } from "../../hooks/api/useLinking";
import { useSheet } from "../../hooks/useSheet";
import { showDialog } from "../../state/dialog";
import { formatInstant } from "../../utils/dates";
import { Sheet } from "../overlays/Sheet";
import { GuardianPhoneCard } from "../safety/GuardianPhoneCard";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { TextButton } from "../ui/TextButton";
import { PairingSteps } from "./PairingSteps";
import type { ChildLinkProps } from "./types";

export function StudentPhoneSection({ child, links }: ChildLinkProps) {
  const { t } = useTranslation();
  const pairingSheet = useSheet();
  const sessionRevocation = useRevokeStudentSession();
  const unpairing = useUnpairStudent();
  const { student } = links;
  const session = student?.session;

  async function confirmAndRevoke(sessionId: string) {
    const isConfirmed = await showDialog({
      title: t("linking.phone.revokeTitle"),
      message: t("linking.phone.revokeMessage"),
      confirmLabel: t("account.signOut.action"),
      isDestructive: true,
    });
    if (isConfirmed) await sessionRevocation.mutateAsync({ childId: child.id, sessionId });
  }

  async function confirmAndUnpair() {
    const isConfirmed = await showDialog({
      title: t("linking.phone.unpairTitle"),
      message: t(
        student?.hasEmail ? "linking.phone.unpairMessage" : "linking.phone.unpairAndDeleteMessage",
      ),
      confirmLabel: t("linking.phone.unpair"),
      isDestructive: true,
    });
    if (isConfirmed) await unpairing.mutateAsync(child.id);
  }

  return (
    <Section
      title={t("linking.phone.title")}
      action={
        student
          ? { label: t("linking.phone.unpair"), color: "textMuted", onPress: confirmAndUnpair }
          : undefined
      }
    >
      <Card variant="list">
        {session && (
          <ListRow
            leading={<IconTile icon="phone-portrait" tone="success" />}
            title={session.deviceName ?? t("linking.phone.pairedPhone")}
            caption={t("linking.phone.pairedOn", {
              date: formatInstant(session.createdAt, "monthDay"),
            })}
            trailing={
              !student.hasEmail && (
                <TextButton
                  label={t("account.signOut.action")}
                  color="dangerText"
                  onPress={() => confirmAndRevoke(session.id)}
                />
              )
            }
          />
        )}
        {session === null && (
          <ListRow
            leading={<IconTile icon="notifications-off" tone="warning" />}
            title={t("linking.phone.signedOut")}
            caption={t("linking.phone.signedOutCaption")}
          />
        )}
        {student?.hasEmail ? (
          <ListRow
            leading={<IconTile icon="mail" tone="success" />}
            title={student.displayName}
            caption={t("linking.phone.pairedByEmail")}
          />
        ) : (
          <ListRow
            leading={<IconTile icon="qr-code" />}
            title={t("linking.phone.pair")}
            caption={t(session ? "linking.phone.replaceCaption" : "linking.phone.pairCaption")}
            onPress={pairingSheet.open}
          />
        )}
      </Card>
      {student && <GuardianPhoneCard />}
      <Sheet title={t("linking.phone.pair")} {...pairingSheet.props}>
        <PairingSteps child={child} links={links} onDone={pairingSheet.close} />
      </Sheet>
    </Section>
  );
}
