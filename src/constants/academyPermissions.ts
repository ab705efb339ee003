import { enumValues } from "../api/enumValues";
import type { Schemas } from "../api/types";

/** An owner has every permission. A stored academy uses this list until the server has responded. */
export const OWNER_PERMISSIONS: Schemas["AcademyPermission"][] = [...enumValues.AcademyPermission];
