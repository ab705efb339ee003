import type { PropsWithChildren } from "react";
import { SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { Column } from "../ui/Flex";

/** FeeRows below a divider. */
export function FeeGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.group}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
