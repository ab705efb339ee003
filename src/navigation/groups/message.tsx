import { Stack } from "../Stack";

export type MessageParamList = {
  Inbox: undefined;
  NoticeList: undefined;
  NoticeComposer: { rosterEntryIds: string[] } | undefined;
  GradeList: undefined;
  ReportList: undefined;
};

export const messageScreens = <Stack.Group>{null}</Stack.Group>;
