import { View } from "react-native";
import { DASHED_BORDER, RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { CheckMark } from "../ui/CheckMark";
import { ListRow, type ListRowProps } from "../ui/ListRow";

/** One choice of the switcher. The current one has the dashed outline. */
export function ModeOption({ isSelected, ...rowProps }: ListRowProps & { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        trailing={<CheckMark isChecked={isSelected} />}
        hasChevron={false}
        {...rowProps}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: DASHED_BORDER.borderWidth,
    borderColor: colors.border,
  },
  selected: { ...DASHED_BORDER, borderColor: colors.primary },
}));
