import type { Schemas } from "../api/types";

export type Post = Schemas["Post"];

export type AcademyIdentity = Pick<Schemas["Academy"], "id" | "name">;

export type PostedAcademy = Pick<Schemas["Academy"], "id" | "name" | "status" | "isVerified">;
