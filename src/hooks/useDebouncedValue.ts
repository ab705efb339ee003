import { useEffect, useState } from "react";

const DEBOUNCE_DELAY_MS = 250;

/** Returns `value` once it has stopped changing. An object must keep its identity between renders. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) return;
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, debouncedValue]);
  return debouncedValue;
}
