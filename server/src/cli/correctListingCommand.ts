import { Option, type Command } from "commander";
import { z } from "zod";
import { subjectSchema } from "../domain/enums.ts";
import { createTextSchema, feeSchema, phoneSchema } from "../domain/fields.ts";
import { OperatorError } from "../errors/OperatorError.ts";
import type { Correction } from "../features/workflows/listingCorrection/applyCorrection.ts";
import type {
  CourseFee,
  FeeCorrections,
} from "../features/workflows/listingCorrection/feeCorrections.ts";
import { correctListing } from "../features/workflows/listingCorrection/service.ts";
import { runCommand } from "./commandContext.ts";
import { createParser } from "./createParser.ts";
import { parseId } from "./parseId.ts";

interface CorrectionFlags extends Pick<Correction, "status" | "name" | "subjects">, FeeCorrections {
  address?: string;
  dong?: string;
  /** False for --no-phone. */
  phone?: string | false;
}

const parseText = createParser(createTextSchema(100), "1 to 100 characters");

const parsePhone = createParser(
  z
    .string()
    .transform((text) => text.replaceAll("-", ""))
    .pipe(phoneSchema),
  "a Korean phone number",
);

const parseSubjects = createParser(
  z
    .string()
    .transform((text) => [...new Set(text.split(","))])
    .pipe(z.array(subjectSchema)),
  `a comma-separated list of ${subjectSchema.options.join(", ")}`,
);

const parseFee = createParser(
  z
    .string()
    .transform((text) => Number(text.replaceAll(",", "")))
    .pipe(feeSchema),
  'a course and its monthly fee, such as "중등 수학=320000"',
);

function appendCourseFee(text: string, previous: CourseFee[] = []): CourseFee[] {
  const parts = text.split("=");
  const monthlyFeeKRW = parseFee(parts.pop() ?? "");
  return [...previous, { course: parseText(parts.join("=")), monthlyFeeKRW }];
}

function appendCourse(text: string, previous: string[] = []): string[] {
  return [...previous, parseText(text)];
}

function createCorrection(flags: CorrectionFlags): Correction {
  const { status, name, subjects, address, dong, phone, ...courses } = flags;
  if (Boolean(address) !== Boolean(dong))
    throw new OperatorError("Give --address and --dong together.");
  return {
    status,
    name,
    subjects,
    address: address && dong ? { text: address, dong } : undefined,
    phone: phone === false ? null : phone,
    courses: Object.keys(courses).length > 0 ? courses : undefined,
  };
}

export function addCorrectListingCommand(program: Command): void {
  program
    .command("correct-listing")
    .description("correct an unverified listing, and settle the reports about the changed fields")
    .argument("<academyId>", "from list-listing-reports or find-listings", parseId)
    .addOption(new Option("--status <status>").choices(["open", "closed"]))
    .option("--name <name>", "the academy's name", parseText)
    .option("--address <address>", "the road address, from the province on", parseText)
    .option("--dong <dong>", "the legal dong of --address", parseText)
    .option("--phone <number>", "the phone number", parsePhone)
    .option("--no-phone", "remove the phone number")
    .option("--subjects <list>", "all its subjects, such as math,english", parseSubjects)
    .option(
      "--fee <course=KRW>",
      "a course's monthly fee, by name or id; repeatable",
      appendCourseFee,
    )
    .option("--add-course <name=KRW>", "repeatable", appendCourseFee)
    .option("--remove-course <course>", "by name or id; repeatable", appendCourse)
    .action((academyId: string, flags: CorrectionFlags) =>
      runCommand(async (context) => {
        const reportCount = await correctListing(context, academyId, createCorrection(flags));
        console.log(`The listing is corrected. Reports settled: ${reportCount}`);
      }),
    );
}
