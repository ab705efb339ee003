import { use } from "react";
import { RefreshControl } from "react-native";
import { SPACE } from "../../constants/theme";
import { useAction, type Action } from "../../hooks/useAction";
import { useColors } from "../../hooks/useColors";
import { ContentInsetContext } from "./ContentInsetContext";

/** The props of a screen's scroll view or list: margins, keyboard handling and pull to refresh. */
export function useScrollProps(onRefresh?: Action) {
  const colors = useColors();
  const paddingBottom = use(ContentInsetContext);
  const { runAction, isRunning } = useAction(() => onRefresh?.());

  return {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={runAction}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  } as const;
}
