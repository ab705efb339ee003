import { Option, type Command } from "commander";
import {
  dismissPostReports,
  hidePost,
  restorePost,
} from "../features/community/moderation/operatorService.ts";
import { listModeratedPosts } from "../features/community/moderation/reportQueries.ts";
import { runCommand } from "./commandContext.ts";
import { parseId } from "./parseId.ts";

export function addModerationCommands(program: Command): void {
  program
    .command("list-posts")
    .description("list reported or hidden posts, oldest first")
    .addOption(new Option("--status <status>").choices(["reported", "hidden"]).default("reported"))
    .action(({ status }: { status: "reported" | "hidden" }) =>
      runCommand(async ({ pool }) => {
        const posts = await listModeratedPosts(pool, status);
        // console.log escapes the control characters in an object's strings.
        for (const post of posts) console.log(post);
        console.log(`Posts with the status ${status}: ${posts.length}`);
      }),
    );

  program
    .command("hide-post")
    .description("hide a post, resolve its reports, and notify its author and reporters")
    .argument("<postId>", "from list-posts", parseId)
    .requiredOption("--reason <text>", "shown to the author")
    .action((postId: string, { reason }: { reason: string }) =>
      runCommand(async (context) => {
        await hidePost(context, postId, reason);
        console.log("The post is hidden.");
      }),
    );

  program
    .command("restore-post")
    .description("make a hidden post visible again")
    .argument("<postId>", "from list-posts --status hidden", parseId)
    .action((postId: string) =>
      runCommand(async (context) => {
        await restorePost(context, postId);
        console.log("The post is restored.");
      }),
    );

  program
    .command("dismiss-reports")
    .description("resolve a post's reports and leave it visible")
    .argument("<postId>", "from list-posts", parseId)
    .action((postId: string) =>
      runCommand(async (context) => {
        await dismissPostReports(context, postId);
        console.log("The reports are dismissed.");
      }),
    );
}
