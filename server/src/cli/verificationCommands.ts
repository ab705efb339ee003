import { Option, type Command } from "commander";
import { OperatorError } from "../errors/OperatorError.ts";
import {
  approveVerification,
  declineVerification,
} from "../features/academy/verification/operatorService.ts";
import {
  listVerifications,
  type VerificationSummary,
} from "../features/academy/verification/queries.ts";
import {
  verificationStatusSchema,
  type VerificationStatus,
} from "../features/academy/verification/schemas.ts";
import { describeRevocation, revokeOwnership } from "../features/workflows/revocation/service.ts";
import { runCommand } from "./commandContext.ts";
import { parseId } from "./parseId.ts";

/** Prints an object, because console.log then escapes control characters in the applicant's text. */
function printVerification(verification: VerificationSummary): void {
  console.log({
    claimId: verification.id,
    state: verification.reason ?? verification.status,
    submittedAt: verification.createdAt,
    taxServiceCheckedAt: verification.checkedAt,
    director: verification.email,
    business: [
      verification.businessNo,
      verification.representativeName,
      verification.openingDate,
    ].join(", "),
    academy: `${verification.academyName}, ${verification.address}`,
    ...(verification.studyRoom
      ? { newStudyRoomRegistration: verification.studyRoom.registrationNumber }
      : { academyId: verification.academyId, currentOwner: verification.ownerEmail }),
  });
}

export function addVerificationCommands(program: Command): void {
  program
    .command("list-claims")
    .description("list directors' claims, oldest first")
    .addOption(
      new Option("--status <status>").choices(verificationStatusSchema.options).default("pending"),
    )
    .action(({ status }: { status: VerificationStatus }) =>
      runCommand(async ({ pool }) => {
        const verifications = await listVerifications(pool, status);
        verifications.forEach(printVerification);
        console.log(`Claims with the status ${status}: ${verifications.length}`);
      }),
    );

  program
    .command("approve-claim")
    .description("make the director of a pending claim the verified owner")
    .argument("<claimId>", "from list-claims", parseId)
    .action((claimId: string) =>
      runCommand(async (context) => {
        await approveVerification(context, claimId);
        console.log("The claim is approved.");
      }),
    );

  program
    .command("reject-claim")
    .description("reject a pending claim")
    .argument("<claimId>", "from list-claims", parseId)
    .requiredOption("--reason <text>", "shown to the director")
    .action((claimId: string, { reason }: { reason: string }) =>
      runCommand(async (context) => {
        await declineVerification(context, claimId, reason);
        console.log("The claim is rejected.");
      }),
    );

  program
    .command("revoke-owner")
    .description("close an academy's account and remove its listing edits")
    .argument("<academyId>", "from list-claims --status verified", parseId)
    .requiredOption("--reason <text>", "shown to the director")
    .option("--confirm", "revoke; without it, only print what would change")
    .action((academyId: string, options: { reason: string; confirm?: boolean }) =>
      runCommand(async (context) => {
        console.log(await describeRevocation(context.pool, academyId));
        if (!options.confirm) throw new OperatorError("Nothing changed. Add --confirm to revoke.");

        await revokeOwnership(context, academyId, options.reason);
        console.log("The ownership is revoked.");
      }),
    );
}
