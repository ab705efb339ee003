import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const favorites: Translation<typeof ko.favorites> = {
  title: "Favorites",
  add: "Add to favorites",
  remove: "Remove from favorites",
  added: "Added to favorites.",
  removed: "Removed from favorites.",
  hint: "We'll notify you when a director changes tuition.",
  notedAcademies: "Academies with a note",
  emptyTitle: "No favorites yet",
  emptyMessage: "Tap the heart on an academy to keep it here and hear about tuition changes.",
  search: "Find academies",
};
