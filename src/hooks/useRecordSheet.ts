import { useState } from "react";
import { useSheet } from "./useSheet";

/** The state of a sheet about one record. Give a sheet with a form `key`, which resets it. */
export function useRecordSheet<Value>() {
  const sheet = useSheet();
  const [{ record, key }, setTarget] = useState<{ record?: Value; key: number }>({ key: 0 });

  function open(nextRecord: Value): void {
    setTarget({ record: nextRecord, key: key + 1 });
    sheet.open();
  }

  return { record, key, open, close: sheet.close, props: sheet.props };
}
