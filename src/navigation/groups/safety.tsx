import { Stack } from "../Stack";

export type SafetyParamList = {
  LiveMap: { childId: string };
};

export const safetyScreens = <Stack.Group>{null}</Stack.Group>;
