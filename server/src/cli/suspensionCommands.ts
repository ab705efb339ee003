import type { Command } from "commander";
import { suspendUser, unsuspendUser } from "../features/workflows/suspension/service.ts";
import { readKeySettings, runCommand } from "./commandContext.ts";
import { parseEmail } from "./parseEmail.ts";
import { parseReason } from "./parseReason.ts";

export function addSuspensionCommands(program: Command): void {
  program
    .command("suspend-user")
    .description("refuse a user's posts, inquiries and reports (needs SECRET_KEY)")
    .argument("<email>", "the user's sign-in address", parseEmail)
    .requiredOption("--reason <text>", "shown to the user", parseReason)
    .action((email: string, { reason }: { reason: string }) =>
      runCommand(async (context) => {
        await suspendUser({ ...context, settings: readKeySettings() }, email, reason);
        console.log(`The user is suspended. Their posts stay: see find-posts ${email}`);
      }),
    );

  program
    .command("unsuspend-user")
    .description("end a suspension, also of a deleted account (needs SECRET_KEY)")
    .argument("<email>", "the user's sign-in address", parseEmail)
    .action((email: string) =>
      runCommand(async (context) => {
        await unsuspendUser({ ...context, settings: readKeySettings() }, email);
        console.log("The suspension has ended.");
      }),
    );
}
