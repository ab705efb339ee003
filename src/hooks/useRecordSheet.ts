import { useState } from "react";
import { useSheet } from "./useSheet";

/** The state of a sheet that edits one record. Give the sheet `key`, which resets its form. */
export function useRecordSheet<Value>() {
  const sheet = useSheet();
  const [{ record, key }, setTarget] = useState<{ record?: Value; key: number }>({ key: 0 });

  function open(nextRecord: Value): void {
    setTarget({ record: nextRecord, key: key + 1 });
    sheet.open();
  }

  return { record, key, open, props: sheet.props };
}
