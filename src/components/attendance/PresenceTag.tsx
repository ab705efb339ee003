import { useTranslation } from "react-i18next";
import type { Presence } from "../../utils/attendance/presence";
import { Tag } from "../ui/Tag";
import { PRESENCE_TILES } from "./presenceTiles";

export function PresenceTag({ presence }: { presence: Presence }) {
  const { t } = useTranslation();
  return <Tag tone={PRESENCE_TILES[presence].tone} label={t(`attendance.presence.${presence}`)} />;
}
