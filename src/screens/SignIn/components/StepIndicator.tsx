import { View } from "react-native";
import { Row } from "../../../components/ui/Flex";
import { RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { SIGN_IN_STEPS, type SignInStep } from "../useSignInFlow";

export function StepIndicator({ step: currentStep }: { step: SignInStep }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.row}>
      {SIGN_IN_STEPS.map((step) => (
        <View key={step} style={[styles.dot, step === currentStep && styles.currentDot]} />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingRight: SPACE.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  currentDot: { width: 22, backgroundColor: colors.primary },
}));
