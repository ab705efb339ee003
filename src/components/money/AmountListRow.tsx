import { StyleSheet, useWindowDimensions } from "react-native";
import { formatMoney } from "../../utils/money";
import { ListRow, type ListRowProps } from "../ui/ListRow";
import { Text } from "../ui/Text";

/** The narrowest window, at the default text size, that fits an amount beside a title. */
const MIN_SINGLE_LINE_WIDTH = 350;
const MAX_INLINE_TITLE_LENGTH = 18;

interface AmountListRowProps extends Omit<ListRowProps, "trailing"> {
  amountKRW: number;
}

/** A ListRow with an amount at its end, or below its caption where the title needs the width. */
export function AmountListRow({ amountKRW, tags, ...props }: AmountListRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked =
    width / fontScale < MIN_SINGLE_LINE_WIDTH || props.title.length > MAX_INLINE_TITLE_LENGTH;
  const amount = (
    <Text variant="heading" isTabular style={isStacked && styles.stackedAmount}>
      {formatMoney(amountKRW)}
    </Text>
  );

  return (
    <ListRow
      tags={
        <>
          {tags}
          {isStacked && amount}
        </>
      }
      trailing={!isStacked && amount}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ stackedAmount: { width: "100%" } });
