import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { CheckMark } from "../../../components/ui/CheckMark";
import { EmptyState } from "../../../components/ui/EmptyState";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { formatInstant } from "../../../utils/dates";

interface CandidateListProps {
  candidates: Schemas["TransferCandidate"][];
  /** The selected memberId. */
  value: string | null;
  onChange: (memberId: string) => void;
}

export function CandidateList({ candidates, value, onChange }: CandidateListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteAction = {
    label: t("members.invite.action"),
    onPress: () => navigation.navigate("MemberInvite"),
  };

  if (candidates.length === 0) {
    return (
      <EmptyState
        title={t("ownership.transfer.emptyTitle")}
        message={t("ownership.transfer.emptyMessage")}
        action={inviteAction}
      />
    );
  }
  return (
    <Section title={t("ownership.transfer.candidates")} action={inviteAction}>
      <Card variant="list" role="radiogroup" aria-label={t("ownership.transfer.candidates")}>
        {candidates.map(({ memberId, displayName, role, joinedAt }) => (
          <ListRow
            key={memberId}
            role="radio"
            aria-checked={memberId === value}
            leading={<Avatar name={displayName} />}
            title={displayName}
            caption={t("ownership.transfer.candidateCaption", {
              role: t(`members.role.${role}`),
              date: formatInstant(joinedAt, "fullDate"),
            })}
            trailing={<CheckMark isChecked={memberId === value} />}
            hasChevron={false}
            onPress={() => onChange(memberId)}
          />
        ))}
      </Card>
    </Section>
  );
}
