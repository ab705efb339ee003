import { Option, type Command } from "commander";
import {
  dismissPostReports,
  hidePost,
  keepPostHidden,
  restorePost,
} from "../features/community/moderation/operatorService.ts";
import { listModeratedPosts, searchPosts } from "../features/community/moderation/reportQueries.ts";
import { listPostsDueSoon } from "../features/community/moderation/rightsComplaints.ts";
import { formatSeoulDate } from "../time/seoulTime.ts";
import { runCommand } from "./commandContext.ts";
import { parseId } from "./parseId.ts";
import { parseReason } from "./parseReason.ts";

function printPosts(label: string, posts: object[]): void {
  // console.log escapes the control characters in an object's strings.
  for (const post of posts) console.log(post);
  console.log(`${label}: ${posts.length}`);
}

export function addModerationCommands(program: Command): void {
  program
    .command("list-posts")
    .description("list reported posts, hidden posts, or those whose final decision is due")
    .addOption(
      new Option("--status <status>").choices(["reported", "hidden", "due"]).default("reported"),
    )
    .action(({ status }: { status: "reported" | "hidden" | "due" }) =>
      runCommand(async ({ pool, clock }) => {
        const posts =
          status === "due"
            ? await listPostsDueSoon(pool, clock.now())
            : await listModeratedPosts(pool, status);
        printPosts(`Posts with the status ${status}`, posts);
      }),
    );

  program
    .command("find-posts")
    .description("list the posts that contain a text, or those of one author")
    .argument("<text>", "part of the post, or its author's mail address")
    .action((text: string) =>
      runCommand(async ({ pool }) => {
        printPosts("Posts", await searchPosts(pool, text));
      }),
    );

  program
    .command("hide-post")
    .description("hide a post, resolve its reports, and notify its author and reporters")
    .argument("<postId>", "from list-posts or find-posts", parseId)
    .requiredOption("--reason <text>", "shown to the author", parseReason)
    .option("--rights-complaint", "for a complaint of defamation or privacy made outside the app")
    .action((postId: string, flags: { reason: string; rightsComplaint?: boolean }) =>
      runCommand(async (context) => {
        const options = { isRightsComplaint: flags.rightsComplaint };
        const decisionDueAt = await hidePost(context, postId, flags.reason, options);
        console.log("The post is hidden.");
        if (decisionDueAt) {
          console.log(
            `This is a rights complaint: run restore-post or keep-post-hidden before ${formatSeoulDate(decisionDueAt)}.`,
          );
        }
      }),
    );

  program
    .command("keep-post-hidden")
    .description("uphold a rights complaint, and notify the author and the reporters")
    .argument("<postId>", "from list-posts --status due", parseId)
    .requiredOption("--reason <text>", "shown to the author", parseReason)
    .action((postId: string, { reason }: { reason: string }) =>
      runCommand(async (context) => {
        await keepPostHidden(context, postId, reason);
        console.log("The post stays hidden.");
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
