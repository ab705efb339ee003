import { useNavigation } from "@react-navigation/native";
import { useSessionStore, type Session } from "../state/session";
import type { RootStackParamList } from "../types/navigation";

/**
 * Returns a function for an action that needs an account. For a guest it opens the sign-in screen
 * over the current one, which stays mounted, and resolves on return: to null if they went back.
 */
export function useRequireSignIn(
  params?: RootStackParamList["SignIn"],
): () => Promise<Session | null> {
  const navigation = useNavigation();

  return function requireSignIn() {
    const { session } = useSessionStore.getState();
    if (session) return Promise.resolve(session);

    return new Promise((resolve) => {
      const removeListener = navigation.addListener("focus", () => {
        removeListener();
        resolve(useSessionStore.getState().session);
      });
      navigation.navigate("SignIn", params);
    });
  };
}
