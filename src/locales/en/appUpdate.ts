import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const appUpdate: Translation<typeof ko.appUpdate> = {
  title: "Time to update",
  message: "Get the new version of Hakwongil from your app store. The safety tools still work.",
  kioskMessage: "You can check in here once Hakwongil is updated. Please tell your teacher.",
  unsavedEdits: "{{count}} unsent changes are kept on this phone",
  unsavedEdits_one: "{{count}} unsent change is kept on this phone",
  unsavedEditsCaption: "Update without deleting the app, and nothing is lost.",
  openStore: "Update",
};
