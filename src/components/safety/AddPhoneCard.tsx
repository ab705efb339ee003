import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow, type ListRowProps } from "../ui/ListRow";

export function AddPhoneCard(props: Pick<ListRowProps, "title" | "caption" | "onPress">) {
  return (
    <Card variant="list">
      <ListRow leading={<IconTile icon="call" tone="success" />} {...props} />
    </Card>
  );
}
