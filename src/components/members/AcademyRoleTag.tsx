import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { ACADEMY_ROLE_TILES } from "../../constants/members";
import { Tag } from "../ui/Tag";

export function AcademyRoleTag({ academyRole }: { academyRole: Schemas["AcademyRole"] }) {
  const { t } = useTranslation();
  return (
    <Tag tone={ACADEMY_ROLE_TILES[academyRole].tone} label={t(`members.role.${academyRole}`)} />
  );
}
