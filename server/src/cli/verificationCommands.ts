import { Option, type Command } from "commander";
import {
  approveListingChange,
  declineListingChange,
} from "../features/academy/listingChanges/operatorService.ts";
import {
  findPendingChangeRequest,
  listChangeRequestSummaries,
  type ChangeRequestSummary,
} from "../features/academy/listingChanges/queries.ts";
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
import { runCommand } from "./commandContext.ts";
import { parseId } from "./parseId.ts";
import { parseReason } from "./parseReason.ts";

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
    ...(verification.newListing
      ? {
          newListingType: verification.newListing.type,
          registrationNumber: verification.newListing.registrationNumber,
        }
      : {
          academyId: verification.academyId,
          listingPhone: verification.listingPhone,
          currentOwner: verification.ownerEmail,
          isNamedByOwner: verification.isNamedByOwner,
        }),
  });
}

function printChangeRequest(request: ChangeRequestSummary): void {
  console.log({
    claimId: request.id,
    state: request.status,
    submittedAt: request.createdAt,
    director: request.ownerEmail,
    academy: `${request.academyName}, ${request.address}`,
    academyId: request.academyId,
    ...(request.neighborhood
      ? { newAddress: request.value, newDong: request.neighborhood.dong }
      : { newName: request.value }),
  });
}

export function addVerificationCommands(program: Command): void {
  program
    .command("list-claims")
    .description("list directors' claims, then their requests for a new name or address")
    .addOption(
      new Option("--status <status>").choices(verificationStatusSchema.options).default("pending"),
    )
    .action(({ status }: { status: VerificationStatus }) =>
      runCommand(async ({ pool }) => {
        const verifications = await listVerifications(pool, status);
        verifications.forEach(printVerification);
        const requests = await listChangeRequestSummaries(
          pool,
          status === "verified" ? "approved" : status,
        );
        requests.forEach(printChangeRequest);
        console.log(`Claims with the status ${status}: ${verifications.length + requests.length}`);
      }),
    );

  program
    .command("approve-claim")
    .description("make the director the verified owner, or publish their new name or address")
    .argument("<claimId>", "from list-claims", parseId)
    .option("--confirm", "approve in spite of the doubts that the command named")
    .action((claimId: string, { confirm }: { confirm?: boolean }) =>
      runCommand(async (context) => {
        const changeRequest = await findPendingChangeRequest(context.pool, claimId);
        if (changeRequest) await approveListingChange(context, claimId);
        else await approveVerification(context, claimId, { isConfirmed: confirm });
        console.log("The claim is approved.");
      }),
    );

  program
    .command("reject-claim")
    .description("reject a pending claim")
    .argument("<claimId>", "from list-claims", parseId)
    .requiredOption("--reason <text>", "shown to the director", parseReason)
    .action((claimId: string, { reason }: { reason: string }) =>
      runCommand(async (context) => {
        const changeRequest = await findPendingChangeRequest(context.pool, claimId);
        if (changeRequest) await declineListingChange(context, claimId, reason);
        else await declineVerification(context, claimId, reason);
        console.log("The claim is rejected.");
      }),
    );
}
