import { Option, type Command } from "commander";
import { OperatorError } from "../errors/OperatorError.ts";
import {
  approveClaim,
  describeRevocation,
  rejectClaim,
  revokeOwnership,
} from "../features/verification/operatorService.ts";
import { listVerifications, type VerificationSummary } from "../features/verification/queries.ts";
import {
  verificationStatusSchema,
  type VerificationStatus,
} from "../features/verification/schemas.ts";
import { runCommand } from "./commandContext.ts";
import { parseId } from "./parseId.ts";

/** Prints an object, because console.log then escapes control characters in the claimant's text. */
function printClaim(claim: VerificationSummary): void {
  console.log({
    claimId: claim.id,
    state: claim.reason ?? claim.status,
    submittedAt: claim.createdAt,
    taxServiceCheckedAt: claim.checkedAt,
    director: claim.email,
    business: [claim.businessNo, claim.representativeName, claim.openingDate].join(", "),
    academy: `${claim.academyName}, ${claim.address}`,
    ...(claim.studyRoom
      ? { newStudyRoomRegistration: claim.studyRoom.registrationNumber }
      : { academyId: claim.academyId, currentOwner: claim.ownerEmail }),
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
        const claims = await listVerifications(pool, status);
        claims.forEach(printClaim);
        console.log(`Claims with the status ${status}: ${claims.length}`);
      }),
    );

  program
    .command("approve-claim")
    .description("make the director of a pending claim the verified owner")
    .argument("<claimId>", "from list-claims", parseId)
    .action((claimId: string) =>
      runCommand(async (context) => {
        await approveClaim(context, claimId);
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
        await rejectClaim(context, claimId, reason);
        console.log("The claim is rejected.");
      }),
    );

  program
    .command("revoke-owner")
    .description("remove an academy's owner, private records and listing edits")
    .argument("<academyId>", "from list-claims --status verified", parseId)
    .requiredOption("--reason <text>", "shown to the director")
    .option("--confirm", "delete; without it, only print what would be deleted")
    .action((academyId: string, options: { reason: string; confirm?: boolean }) =>
      runCommand(async (context) => {
        console.log(await describeRevocation(context.pool, academyId));
        if (!options.confirm) throw new OperatorError("Nothing changed. Add --confirm to revoke.");

        await revokeOwnership(context, academyId, options.reason);
        console.log("The ownership is revoked.");
      }),
    );
}
