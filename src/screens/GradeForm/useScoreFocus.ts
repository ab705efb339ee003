import { useCallback, useRef } from "react";
import { Keyboard, type TextInput } from "react-native";

/**
 * Moves the focus between score inputs synchronously. The form's setFocus runs in a timeout, so a
 * fast next keystroke would reach the previous row. Both functions keep their identity.
 */
export function useScoreFocus() {
  const inputsRef = useRef<(TextInput | null)[]>([]);

  const setScoreInput = useCallback((index: number, input: TextInput | null) => {
    inputsRef.current[index] = input;
  }, []);

  const focusScore = useCallback((index: number) => {
    const input = inputsRef.current[index];
    // The input is not mounted when several screens of preschool rows precede it.
    if (input) input.focus();
    else Keyboard.dismiss();
  }, []);

  return { setScoreInput, focusScore };
}
