import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const tabs: Translation<typeof ko.tabs> = {
  Search: "Search",
  Compare: "Compare",
  MyFamily: "My Family",
  MyAcademy: "My Academy",
  More: "More",
};
