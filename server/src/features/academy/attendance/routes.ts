import { absenceReportRoutes } from "./absenceReportRoutes.ts";
import { familyRoutes } from "./familyRoutes.ts";
import { memberRoutes } from "./memberRoutes.ts";

export const attendanceRoutes = [...familyRoutes, ...memberRoutes, ...absenceReportRoutes];
