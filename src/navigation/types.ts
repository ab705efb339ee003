import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { AccountParamList } from "./groups/account";
import type { AttendanceParamList } from "./groups/attendance";
import type { CommunityParamList } from "./groups/community";
import type { DirectorParamList } from "./groups/director";
import type { DirectoryParamList } from "./groups/directory";
import type { FamilyParamList } from "./groups/family";
import type { InquiryParamList } from "./groups/inquiry";
import type { MessageParamList } from "./groups/message";
import type { NotificationParamList } from "./groups/notification";
import type { RosterParamList } from "./groups/roster";
import type { SafetyParamList } from "./groups/safety";

export type TabParamList = {
  Search: undefined;
  Compare: undefined;
  /** My Family, or My Academy for a director. */
  Home: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AttendanceParamList &
  CommunityParamList &
  DirectorParamList &
  DirectoryParamList &
  FamilyParamList &
  InquiryParamList &
  MessageParamList &
  NotificationParamList &
  RosterParamList &
  SafetyParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
