import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRemoveGuardian } from "../../hooks/api/useLinking";
import { showDialog } from "../../state/dialog";
import { useSession } from "../../state/session";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { Tag } from "../ui/Tag";
import { TextButton } from "../ui/TextButton";
import { GuardianInviteRows } from "./GuardianInviteRows";
import type { ChildLinkProps } from "./types";

type Guardian = ChildLinkProps["links"]["guardians"][number];

export function GuardianSection({ child, links }: ChildLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useRemoveGuardian();
  const userId = useSession()?.userId;
  const isUserPrimary = links.guardians.some(({ id, isPrimary }) => id === userId && isPrimary);

  const canRemove = ({ id, isPrimary }: Guardian) => !isPrimary && (isUserPrimary || id === userId);
  const getRemovalKind = ({ id }: Guardian) => (id === userId ? "leave" : "remove");

  async function confirmAndRemove(guardian: Guardian) {
    const kind = getRemovalKind(guardian);
    const isConfirmed = await showDialog({
      title: t(`linking.guardians.${kind}Title`, { name: guardian.displayName }),
      message: t(`linking.guardians.${kind}Message`),
      confirmLabel: t(`linking.guardians.${kind}`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removal.mutateAsync({ childId: child.id, guardianId: guardian.id });
    if (kind === "leave") navigation.goBack();
  }

  return (
    <Section title={t("linking.guardians.title")}>
      <Card variant="list">
        {links.guardians.map((guardian) => (
          <ListRow
            key={guardian.id}
            leading={<Avatar name={guardian.displayName} />}
            title={guardian.displayName}
            caption={t(
              guardian.isPrimary ? "linking.guardians.primary" : "linking.guardians.invited",
            )}
            tags={
              guardian.id === userId && <Tag tone="primary" label={t("linking.guardians.me")} />
            }
            trailing={
              canRemove(guardian) && (
                <TextButton
                  label={t(`linking.guardians.${getRemovalKind(guardian)}`)}
                  color="dangerText"
                  onPress={() => confirmAndRemove(guardian)}
                />
              )
            }
          />
        ))}
        {isUserPrimary && <GuardianInviteRows child={child} links={links} />}
      </Card>
    </Section>
  );
}
