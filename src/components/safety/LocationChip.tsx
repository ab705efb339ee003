import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Chip } from "../ui/Chip";

export function LocationChip({ childId, childName }: { childId: string; childName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      isCompact
      isSelected
      icon="navigate"
      label={t("safety.family.chip")}
      aria-label={t("safety.liveMap.titleWithName", { name: childName })}
      onPress={() => navigation.navigate("LiveMap", { childId })}
    />
  );
}
