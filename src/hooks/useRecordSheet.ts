import { useCallback, useState } from "react";
import { useSheet } from "./useSheet";

/**
 * The state of a sheet about one record. Give a sheet with a form `key`, which resets it. `open`
 * keeps its identity, so memoized rows can take it.
 */
export function useRecordSheet<Value>() {
  const { open: openSheet, close, props } = useSheet();
  const [{ record, key }, setTarget] = useState<{ record?: Value; key: number }>({ key: 0 });

  const open = useCallback(
    (nextRecord: Value) => {
      setTarget((target) => ({ record: nextRecord, key: target.key + 1 }));
      openSheet();
    },
    [openSheet],
  );

  return { record, key, open, close, props };
}
