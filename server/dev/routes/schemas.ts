import { z } from "zod";

export const academyBodySchema = z.object({ name: z.string() });
