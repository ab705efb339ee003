import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile } from "../ui/IconTile";
import { ListRow, type ListRowProps } from "../ui/ListRow";
import type { ListingSection } from "./listingSections";

interface ListingSectionRowProps extends Pick<ListRowProps, "tags"> {
  section: ListingSection;
}

export function ListingSectionRow({ section, ...rowProps }: ListingSectionRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={section.icon} tone={section.tone} />}
      title={t(`listing.${section.name}.title`)}
      caption={section.summary ?? t(`listing.${section.name}.prompt`)}
      onPress={() => navigation.navigate(section.screen)}
      {...rowProps}
    />
  );
}
