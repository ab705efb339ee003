import type { AcademyFields, CourseFields } from "../factories/academies.ts";
import { createBuildingFinder } from "../sampleMap/buildings.ts";
import { SAMPLE_NEIGHBORHOODS, type SampleNeighborhood } from "./directoryNeighborhoods.ts";
import {
  ACADEMY_TEMPLATES,
  FAMILY_NAMES,
  GIVEN_NAMES,
  NAME_PREFIXES,
  type AcademyTemplate,
} from "./directoryTemplates.ts";
import { SeededRandom } from "./SeededRandom.ts";

export interface SampleAcademy extends Omit<AcademyFields, "id" | "sourceId" | "status"> {
  courses: CourseFields[];
  instructors: { name: string; subject: string }[];
}

const SEED = 20_260_302;
const ACADEMIES_PER_BUILDING = 1.5;
const NEIGHBORHOOD_RADIUS_DEGREES = 0.005;
const TYPE_LABELS = { academy: "학원", tutoring: "교습소", studyRoom: "공부방" };

const WEIGHTED_TEMPLATES = ACADEMY_TEMPLATES.flatMap((template) =>
  Array.from({ length: template.weight }, () => template),
);

function generateBuildings(random: SeededRandom, neighborhood: SampleNeighborhood) {
  const { center, academyCount } = neighborhood;
  const findBuilding = createBuildingFinder(center);
  const addOffset = (degrees: number) =>
    degrees + random.getFloat(-1, 1) * NEIGHBORHOOD_RADIUS_DEGREES;
  return Array.from({ length: Math.ceil(academyCount / ACADEMIES_PER_BUILDING) }, () => {
    const { address, lat, lng } = findBuilding({
      lat: addOffset(center.lat),
      lng: addOffset(center.lng),
    });
    return { address, position: { lat, lng, positionPrecision: "building" as const } };
  });
}

function generateCourses(
  random: SeededRandom,
  template: AcademyTemplate,
  priceFactor: number,
): CourseFields[] {
  const hourlyRateKRW = template.hourlyRateKRW * priceFactor * random.getFloat(0.8, 1.2);
  const hasMinutes = random.getBoolean(0.7);
  const extras = random.getBoolean(0.5)
    ? [{ label: template.extraLabel, amountKRW: random.getInteger(2, 8) * 5000 }]
    : [];
  const startIndex = random.getInteger(0, 1);
  const endIndex = random.getInteger(startIndex + 2, template.courses.length);
  return template.courses.slice(startIndex, endIndex).map(([name, gradeBand, monthlyHours]) => ({
    name,
    subjects: [template.subject],
    gradeBands: gradeBand ? [gradeBand] : [],
    monthlyFeeKRW: Math.round((hourlyRateKRW * monthlyHours) / 5000) * 5000,
    monthlyMinutes: hasMinutes ? monthlyHours * 60 : null,
    extras,
    isRegular: true,
  }));
}

function generateProfile(random: SeededRandom, template: AcademyTemplate, dong: string) {
  return {
    introduction: `${dong}에서 ${random.getInteger(3, 18)}년째 ${template.label} 수업을 하고 있어요. 첫 상담에서 아이의 수준을 살핀 뒤에 맞는 반을 안내해 드려요.`,
    instructors: [
      {
        name: random.pickItem(FAMILY_NAMES) + random.pickItem(GIVEN_NAMES),
        subject: template.label,
      },
    ],
  };
}

function pickType(random: SeededRandom): AcademyFields["type"] {
  if (random.getBoolean(0.62)) return "academy";
  return random.getBoolean(0.88) ? "tutoring" : "studyRoom";
}

/** As in the public data, some academies have no price, capacity or position of their own. */
export function generateSampleAcademies(): SampleAcademy[] {
  const random = new SeededRandom(SEED);
  const usedNames = new Set<string>();

  function generateUniqueName(template: AcademyTemplate, type: AcademyFields["type"]): string {
    const name =
      random.pickItem(NAME_PREFIXES) + random.pickItem(template.nameSuffixes) + TYPE_LABELS[type];
    if (usedNames.has(name)) return generateUniqueName(template, type);
    usedNames.add(name);
    return name;
  }

  return SAMPLE_NEIGHBORHOODS.flatMap((neighborhood) => {
    const buildings = generateBuildings(random, neighborhood);
    return Array.from({ length: neighborhood.academyCount }, () => {
      const template = random.pickItem(WEIGHTED_TEMPLATES);
      const type = pickType(random);
      const { address, position } = random.pickItem(buildings);
      const courses = generateCourses(random, template, neighborhood.priceFactor);
      const capacity = type === "academy" ? random.getInteger(4, 30) * 5 : random.getInteger(4, 9);
      return {
        ...neighborhood.region,
        name: generateUniqueName(template, type),
        type,
        address,
        // No subscriber number starts with 0000.
        phone: `0700000${random.getInteger(1000, 9999)}`,
        subjects: [template.subject],
        grades: [...new Set(courses.flatMap((course) => course.gradeBands))],
        courses: random.getBoolean(0.93) ? courses : [],
        ...(random.getBoolean(0.92) && { capacity }),
        ...(random.getBoolean(0.9) && position),
        ...(random.getBoolean(0.3)
          ? generateProfile(random, template, neighborhood.region.dong)
          : { instructors: [] }),
      };
    });
  });
}
