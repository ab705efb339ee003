import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { KeepAwake } from "../keepAwake";

// Both calls reject on Android when the activity is gone, and then there is no screen to keep on.
const ignoreError = () => undefined;

export const expoKeepAwake: KeepAwake = {
  activate() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  },
};
