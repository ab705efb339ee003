import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { SPACE } from "../../../constants/theme";
import { removeFromComparisonWithUndo } from "../../../state/comparisonActions";
import type { ComparisonColumn } from "../../../utils/comparison/columns";

const NAME_SUFFIX_PATTERN =
  /^(.{2,6}?)\s*((?:[중외]?국어|영어|수학|과학|논술|미술|음악|피아노|코딩|어)?\s*(?:학원|교습소|공부방))$/;

/** Korean names have no spaces, so a narrow column would otherwise break them inside a word. */
function breakBeforeSuffix(academyName: string): string {
  return academyName.replace(NAME_SUFFIX_PATTERN, "$1\n$2");
}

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
        aria-label={academyName}
        onPress={() => navigation.navigate("AcademyDetail", { academyId, courseId })}
        style={styles.name}
      >
        <Text variant="caption" weight="bold" align="center" numberOfLines={3}>
          {breakBeforeSuffix(academyName)}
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
    paddingHorizontal: 2,
    paddingBottom: SPACE.sm,
  },
});
