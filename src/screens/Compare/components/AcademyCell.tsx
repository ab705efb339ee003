import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { SPACE } from "../../../constants/theme";
import { removeFromComparisonWithUndo } from "../../../state/comparisonActions";
import type { ComparisonColumn } from "../../../utils/comparison/columns";

export function AcademyCell({ column: { entry, academyName } }: { column: ComparisonColumn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { academyId, courseId } = entry;
  return (
    <>
      <Touchable
        aria-label={t("compare.remove", { name: academyName })}
        onPress={() => removeFromComparisonWithUndo(entry)}
        style={styles.remove}
      >
        <Icon name="close-circle-outline" size={20} color="textMuted" />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate("AcademyDetail", { academyId, courseId })}
        style={styles.name}
      >
        <Text variant="caption" weight="bold" align="center" numberOfLines={3}>
          {academyName}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  remove: { alignSelf: "center", alignItems: "center", paddingTop: SPACE.sm },
  name: {
    flexGrow: 1,
    justifyContent: "flex-start",
    paddingHorizontal: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
});
