import type { PropsWithChildren } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useIsAdult } from "../../state/session";
import { ContentInsetContext } from "../layout/ContentInsetContext";
import { ScrollContent } from "../layout/ScrollContent";
import { Column } from "../ui/Flex";
import { ChildSafetyCard } from "./ChildSafetyCard";
import { SafetyTools } from "./SafetyTools";

/** The frame of a screen that replaces the tabs. The user's alarm and a child's stay one tap away. */
export function GateScreen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isAdult = useIsAdult();
  return (
    <SafeAreaView style={styles.screen}>
      <ContentInsetContext value={SPACE.lg}>
        <Column fill>
          <ScrollContent>
            {isAdult && <ChildSafetyCard />}
            {children}
          </ScrollContent>
        </Column>
      </ContentInsetContext>
      <Column style={styles.footer}>
        <SafetyTools />
      </Column>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, paddingTop: SPACE.md },
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
