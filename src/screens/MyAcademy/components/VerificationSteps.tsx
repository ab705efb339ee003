import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { DASHED_BORDER, RADIUS, SPACE } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";

const STEPS = ["submitted", "registryCheck", "listingCheck"] as const;

const APPEARANCES_BY_STATE = {
  done: { icon: "checkmark-circle", tone: "success" },
  current: { icon: "ellipsis-horizontal-circle", tone: "primary" },
  upcoming: { icon: "ellipse-outline", tone: "neutral" },
} as const;

function getStepState(index: number, currentIndex: number) {
  if (index === currentIndex) return "current";
  return index < currentIndex ? "done" : "upcoming";
}

export function VerificationSteps({ currentIndex }: { currentIndex: number }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Row gap="sm" align="stretch">
      {STEPS.map((step, index) => {
        const state = getStepState(index, currentIndex);
        const { icon, tone } = APPEARANCES_BY_STATE[state];
        const label = t(`verification.steps.${step}`);
        const backgroundColor = colors[`${tone}Soft`];
        const borderColor = state === "current" ? colors.primary : "transparent";
        return (
          <Column
            key={step}
            accessible
            aria-label={`${label}, ${t(`verification.stepState.${state}`)}`}
            fill
            gap="xs"
            align="center"
            style={[styles.step, { backgroundColor, borderColor }]}
          >
            <Icon name={icon} size={24} color={`${tone}Text`} />
            <Text variant="tag" color={`${tone}Text`} align="center">
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { ...DASHED_BORDER, paddingVertical: SPACE.md, borderRadius: RADIUS.input },
});
