import { useHousehold } from "../../hooks/api/useHousehold";
import { Avatar } from "../ui/Avatar";

interface ChildAvatarProps {
  child: { id: string; name: string };
  size?: number;
}

/** Takes its color from the child's index in the household, so that siblings differ. */
export function ChildAvatar({ child, size }: ChildAvatarProps) {
  const children = useHousehold().household?.children ?? [];
  const childIndex = children.findIndex(({ id }) => id === child.id);
  return <Avatar name={child.name} size={size} toneIndex={Math.max(childIndex, 0)} />;
}
