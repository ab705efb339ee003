import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { AcademyPickerSheet } from "../../components/academy/AcademyPickerSheet";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabScreen } from "../../components/layout/TabScreen";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconButton } from "../../components/ui/IconButton";
import { useSheet } from "../../hooks/useSheet";
import { MAX_COMPARED_ACADEMIES, useComparisonCount } from "../../state/comparison";
import { addToComparison, showComparisonLimit } from "../../state/comparisonActions";
import { ComparisonContent } from "./components/ComparisonContent";
import { ConflictBanner } from "./components/ConflictBanner";

export function CompareScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const academyCount = useComparisonCount();
  const pickerSheet = useSheet();
  const addAcademy = academyCount < MAX_COMPARED_ACADEMIES ? pickerSheet.open : showComparisonLimit;

  return (
    <TabScreen
      title={t("compare.title")}
      subtitle={t("compare.subtitle")}
      actions={
        <IconButton variant="round" icon="add" label={t("compare.add")} onPress={addAcademy} />
      }
    >
      {academyCount > 0 ? (
        <ComparisonContent onAddAcademy={addAcademy} />
      ) : (
        <ScrollContent>
          <ConflictBanner />
          <EmptyState
            title={t("compare.emptyTitle")}
            message={t("compare.emptyMessage", { count: MAX_COMPARED_ACADEMIES })}
            action={{
              label: t("compare.findAcademies"),
              onPress: () => navigation.navigate("Tabs", { screen: "Search" }),
            }}
          />
        </ScrollContent>
      )}
      <AcademyPickerSheet {...pickerSheet.props} onSelect={addToComparison} />
    </TabScreen>
  );
}
