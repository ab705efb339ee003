import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const editQueue: Translation<typeof ko.editQueue> = {
  refusedTitle: "Not saved: {{label}}",
  reopen: "Fix",
  discard: "Discard",
  discardTitle: "Discard this change?",
};
