import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { useNameSuccessor, useOwnershipTransfer } from "../../hooks/api/useOwnership";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { showDialog } from "../../state/dialog";
import { CandidateList } from "./components/CandidateList";
import { SuccessorCard } from "./components/SuccessorCard";
import { TransferEffects } from "./components/TransferEffects";

export function OwnershipTransferScreen() {
  const { t } = useTranslation();
  const academyName = useCurrentAcademy().name;
  const isOnline = useIsOnline();
  const query = useOwnershipTransfer();
  const nameSuccessor = useNameSuccessor();
  const [memberId, setMemberId] = useState<string | null>(null);
  const candidates = query.data?.successor === null ? query.data.candidates : [];
  const candidate = candidates.find((member) => member.memberId === memberId);

  async function confirmAndName() {
    if (!candidate) return;
    const isConfirmed = await showDialog({
      title: t("ownership.transfer.confirmTitle"),
      message: t("ownership.transfer.confirmMessage", { name: candidate.displayName, academyName }),
      confirmLabel: t("ownership.transfer.confirm"),
    });
    if (isConfirmed) await nameSuccessor.mutateAsync(candidate.memberId);
  }

  const submitButton = (
    <Button
      label={t("ownership.transfer.submit")}
      disabled={!candidate || !isOnline}
      onPress={confirmAndName}
    />
  );

  return (
    <StackScreen
      title={t("ownership.transfer.title")}
      footer={candidates.length > 0 ? submitButton : undefined}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<ListCardShape />}>
          {({ successor }) => (
            <>
              {successor ? (
                <SuccessorCard successor={successor} />
              ) : (
                <CandidateList candidates={candidates} value={memberId} onChange={setMemberId} />
              )}
              <TransferEffects />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
