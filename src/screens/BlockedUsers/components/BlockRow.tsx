import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { ListRow } from "../../../components/ui/ListRow";
import { TextButton } from "../../../components/ui/TextButton";
import { useDeleteBlock } from "../../../hooks/api/useModeration";
import { showSuccessToast } from "../../../state/toast";
import { formatInstant } from "../../../utils/dates";

export function BlockRow({ block }: { block: Schemas["Block"] }) {
  const { t } = useTranslation();
  const deletion = useDeleteBlock();

  async function unblockUser() {
    await deletion.mutateAsync(block.id);
    showSuccessToast(t("community.blocks.unblocked"));
  }

  return (
    <Card variant="list">
      <ListRow
        leading={<Avatar name={block.displayName} />}
        title={block.displayName}
        caption={formatInstant(block.createdAt, "fullDate")}
        trailing={
          <TextButton
            label={t("community.blocks.unblock")}
            aria-label={t("community.blocks.unblockLabel", { name: block.displayName })}
            onPress={unblockUser}
          />
        }
      />
    </Card>
  );
}
