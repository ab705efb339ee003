import { Stack } from "../Stack";

export type CommunityParamList = {
  BlockedUsers: undefined;
};

export const communityScreens = <Stack.Group>{null}</Stack.Group>;
