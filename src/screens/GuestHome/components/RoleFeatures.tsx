import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { Column } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { ROLES } from "../../../constants/account";

const FEATURES_BY_ROLE = {
  parent: [
    { name: "household", icon: "bar-chart", tone: "primary" },
    { name: "arrivals", icon: "checkmark-circle", tone: "success" },
    { name: "inbox", icon: "mail", tone: "accent" },
  ],
  student: [
    { name: "scan", icon: "qr-code", tone: "primary" },
    { name: "safety", icon: "shield-checkmark", tone: "success" },
    { name: "classes", icon: "time", tone: "secondary" },
  ],
  director: [
    { name: "listing", icon: "school", tone: "primary" },
    { name: "roster", icon: "people", tone: "secondary" },
    { name: "prices", icon: "analytics", tone: "accent" },
  ],
} as const;

export function RoleFeatures() {
  const { t } = useTranslation();
  const [role, setRole] = useState<Schemas["Role"]>("parent");

  return (
    <Card gap="sm">
      <ChipSelect
        layout="segments"
        label={t("family.guest.audience")}
        options={ROLES.map((value) => ({ value, label: t(`domain.role.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      <Column>
        {FEATURES_BY_ROLE[role].map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`family.guest.features.${name}.title`)}
            caption={t(`family.guest.features.${name}.caption`)}
          />
        ))}
      </Column>
    </Card>
  );
}
