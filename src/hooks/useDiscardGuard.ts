import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirmDiscard } from "../state/dialog";

/** Requests confirmation before a screen with unsaved input closes. Call the returned function after saving. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    // A reset follows a change of account, and the next account must not see the input.
    const canLeave = isSavedRef.current || data.action.type === "RESET";
    const decision = canLeave ? Promise.resolve(true) : confirmDiscard();
    void decision.then((shouldLeave) => {
      if (shouldLeave) navigation.dispatch(data.action);
    });
  });

  return function allowLeaving() {
    isSavedRef.current = true;
  };
}
