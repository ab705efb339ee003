import { Stack } from "../Stack";

export type FamilyParamList = {
  ChildDetail: { childId: string };
  PairStudent: undefined;
};

export const familyScreens = <Stack.Group>{null}</Stack.Group>;
