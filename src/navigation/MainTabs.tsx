import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { OpenSwitcherContext } from "../components/layout/TabSubtitle";
import { ModeSwitcherSheet } from "../components/members/ModeSwitcherSheet";
import { useMemberships } from "../hooks/api/useMemberships";
import { useSheet } from "../hooks/useSheet";
import { ComparisonConflictSheet } from "../screens/Compare/conflict/ComparisonConflictSheet";
import { CompareScreen } from "../screens/Compare";
import { GuestHomeScreen } from "../screens/GuestHome";
import { MoreScreen } from "../screens/More";
import { MyAcademyScreen } from "../screens/MyAcademy";
import { MyFamilyScreen } from "../screens/MyFamily";
import { SearchScreen } from "../screens/Search";
import { StudentHomeScreen } from "../screens/StudentHome";
import { useSession } from "../state/session";
import { TabBar } from "./TabBar";
import { ACCOUNT_TAB_LISTENERS, DIRECTORY_TAB_LISTENERS } from "./tabListeners";
import { TabsGate } from "./TabsGate";
import type { TabParamList } from "../types/navigation";

const Tabs = createBottomTabNavigator<TabParamList>();

// Each wrapper defers the import of its screen; see babel.config.js.
const HOME_SCREENS = {
  guest: () => <GuestHomeScreen />,
  parent: () => <MyFamilyScreen />,
  student: () => <StudentHomeScreen />,
  director: () => <MyAcademyScreen />,
};

function HomeScreen() {
  const session = useSession();
  const Screen = HOME_SCREENS[session?.role ?? "guest"];
  const switcherSheet = useSheet();
  const memberships = useMemberships().data?.memberships ?? [];
  // A parent who works at no academy finds the switcher in More.
  const hasSwitcher = session?.role === "director" || memberships.length > 0;

  return (
    <OpenSwitcherContext value={hasSwitcher ? switcherSheet.open : null}>
      <Screen key={session?.userId} />
      <ModeSwitcherSheet {...switcherSheet.props} />
    </OpenSwitcherContext>
  );
}

export function MainTabs() {
  const role = useSession()?.role;
  // A student opens the app to scan or sound the alarm, and a director to run the academy.
  const initialRouteName = role === "student" || role === "director" ? "Home" : "Search";

  return (
    <TabsGate>
      <Tabs.Navigator
        initialRouteName={initialRouteName}
        backBehavior="initialRoute"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen
          name="Search"
          getComponent={() => SearchScreen}
          listeners={DIRECTORY_TAB_LISTENERS}
        />
        <Tabs.Screen
          name="Compare"
          getComponent={() => CompareScreen}
          listeners={DIRECTORY_TAB_LISTENERS}
        />
        <Tabs.Screen
          name="Home"
          getComponent={() => HomeScreen}
          listeners={ACCOUNT_TAB_LISTENERS}
        />
        <Tabs.Screen
          name="More"
          getComponent={() => MoreScreen}
          listeners={ACCOUNT_TAB_LISTENERS}
        />
      </Tabs.Navigator>
      <ComparisonConflictSheet />
    </TabsGate>
  );
}
