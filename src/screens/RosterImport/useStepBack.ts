import { useNavigation, usePreventRemove } from "@react-navigation/native";

/** Makes the back button and gesture return to the previous step. */
export function useStepBack(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === "GO_BACK" || action.type === "POP") onBack();
    else navigation.dispatch(action);
  });
}
