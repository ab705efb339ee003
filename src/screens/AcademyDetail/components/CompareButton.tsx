import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { useCompareToggle } from "../../../components/academy/useCompareToggle";
import { Button, type ButtonProps } from "../../../components/ui/Button";
import { useColors } from "../../../hooks/useColors";
import { showSuccessToast } from "../../../state/toast";

interface CompareButtonProps extends Pick<ButtonProps, "style"> {
  academy: Schemas["Academy"];
  course: Schemas["Course"] | null;
}

/** This screen has no tray, so a toast leads to the comparison. */
export function CompareButton({ academy, course, style }: CompareButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { primarySoft } = useColors();
  const { isCompared, props } = useCompareToggle(academy, {
    course,
    onAdded: () =>
      showSuccessToast(t("compare.added"), {
        label: t("compare.tray.open"),
        onPress: () => navigation.navigate("Tabs", { screen: "Compare" }, { pop: true }),
      }),
  });

  return (
    <Button
      variant="dashed"
      style={[style, isCompared && { backgroundColor: primarySoft }]}
      {...props}
    />
  );
}
