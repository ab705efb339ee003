import { CheckMark } from "../ui/CheckMark";
import type { SelectOption } from "../ui/ChipSelect";
import { Column } from "../ui/Flex";
import { ListRow } from "../ui/ListRow";
import { Sheet, type SheetProps } from "./Sheet";

interface OptionSheetProps<Value> extends Pick<SheetProps, "isOpen" | "onClose" | "title"> {
  options: (SelectOption<Value> & { caption?: string })[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            caption={option.caption}
            trailing={<CheckMark isChecked={option.value === value} />}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              return onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
