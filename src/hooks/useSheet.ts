import { useState } from "react";

/** The open state of one sheet. Spread `props` on the Sheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return { open: () => setIsOpen(true), close, props: { isOpen, onClose: close } };
}
