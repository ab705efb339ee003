import { familyRoutes } from "./familyRoutes.ts";
import { ownerRoutes } from "./ownerRoutes.ts";

export const attendanceRoutes = [...familyRoutes, ...ownerRoutes];
