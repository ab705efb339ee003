import { alarmRoutes } from "./alarmRoutes.ts";
import { guardianRoutes } from "./guardianRoutes.ts";
import { studentRoutes } from "./studentRoutes.ts";

export const safetyRoutes = [...studentRoutes, ...guardianRoutes, ...alarmRoutes];
