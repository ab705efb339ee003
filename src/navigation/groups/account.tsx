import { Stack } from "../Stack";

export type AccountParamList = {
  SignIn: undefined;
};

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
