import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const pricePosition: Translation<typeof ko.pricePosition> = {
  title: "Price Position",
  tile: "Price Position",
  subject: "Subject",
  gradeBand: "Grade",
  allGrades: "All grades",
  tuition: "Monthly tuition",
  subjectTuition: "{{subject}}, monthly",
  percentile: "Percentile {{percentile}}",
  rank: {
    lower: "Lower than {{academyCount}} of the {{sampleSize}} academies in {{area}}",
    higher: "Higher than {{academyCount}} of the {{sampleSize}} academies in {{area}}",
    middle: "In the middle of the {{sampleSize}} academies in {{area}}",
    unknown: "Too few academies nearby to compare yet",
  },
  districtFallback:
    "Your neighborhood has fewer than 3 listed prices, so this covers all of {{area}}.",
  chart: {
    title: "Academies by price",
    own: "You",
    average: { dong: "Neighborhood average", sigungu: "District average" },
    firstBin: "Under {{max}}",
    bin: "{{min}} to under {{max}}",
    lastBin: "{{min}}+",
    binCount: "{{range}}: {{count}}",
    ownBinCount: "{{range}}: {{count}}, your range",
  },
  average: "{{area}} average {{amount}}",
  sampleSize: "{{sampleSize}} with listed tuition",
  noAverage: { neighborhood: "No neighborhood average", city: "No city average" },
  smallSample: "Fewer than 3 list their tuition",
  editTuition: "Edit tuition",
  favorites: "A change notifies the {{count}} people who favorited you.",
  favorites_one: "A change notifies the 1 person who favorited you.",
  noFavorites: "No one has favorited your academy yet.",
  method:
    "Each academy counts once, by its median regular course with extras. Yours is “{{course}}”. The percentile is the share priced lower, with ties counted half.",
  emptyTitle: "No tuition to compare",
  emptyMessage: "Add a regular course to see it against the neighborhood and city averages.",
  addTuition: "Add tuition",
};
