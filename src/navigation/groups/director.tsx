import { Stack } from "../Stack";

export type DirectorParamList = {
  Verification: undefined;
  Listing: undefined;
  CourseList: undefined;
  TimetableEditor: undefined;
};

export const directorScreens = <Stack.Group>{null}</Stack.Group>;
