import { Stack } from "../Stack";

export type DirectoryParamList = {
  AcademyDetail: { academyId: string };
};

export const directoryScreens = <Stack.Group>{null}</Stack.Group>;
