import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/EmptyState";
import { ListRow } from "../../../components/ui/ListRow";
import { useQueuedEdits } from "../../../hooks/api/useQueuedEdits";

const OPERATION_IDS = ["createChild"] as const;

/** For a phone that went offline before it could load the household. It can still add children. */
export function UncachedHousehold({ onAddChild }: { onAddChild: () => void }) {
  const { t } = useTranslation();
  const edits = useQueuedEdits(OPERATION_IDS, 0);

  return (
    <>
      {edits.length > 0 && (
        <Card variant="list">
          {edits.map(({ input: { body: child } }, index) => (
            <ListRow
              key={child.id}
              leading={<Avatar name={child.name} toneIndex={index} />}
              title={child.name}
              tags={<PendingTag />}
            />
          ))}
        </Card>
      )}
      <EmptyState
        title={t("common.offlineTitle")}
        message={t("common.offlineMessage")}
        action={{ icon: "add", label: t("family.child.add"), onPress: onAddChild }}
      />
    </>
  );
}
