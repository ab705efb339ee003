import { z } from "zod";
import { academySchema } from "../academies/schemas.ts";

export const buildingAcademySchema = academySchema
  .pick({ id: true, name: true, subjects: true, floor: true })
  .extend({ monthlyTotalKRW: z.int().nullable().describe("Of the representative course.") })
  .meta({ id: "BuildingAcademy" });
export type BuildingAcademy = z.output<typeof buildingAcademySchema>;
