import { z } from "zod";
import { instantSchema, latitudeSchema, longitudeSchema } from "../../../domain/fields.ts";

export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Point = z.output<typeof pointSchema>;

export const entranceSchema = z
  .object({
    code: z
      .object({ signature: z.string(), issuedAt: instantSchema })
      .nullable()
      .describe("Null until the owner sets the entrance position."),
    position: pointSchema.nullable().describe("The entrance, or else the building."),
    dongPosition: pointSchema.nullable(),
  })
  .meta({ id: "Entrance" });
export type Entrance = z.output<typeof entranceSchema>;
