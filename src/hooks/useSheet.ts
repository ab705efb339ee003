import { useCallback, useState } from "react";

/** The open state of one sheet. Spread `props` on the Sheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = () => setIsOpen(false);
  return { open, close, props: { isOpen, onClose: close } };
}
