import { randomUUID } from "node:crypto";
import { addHours, subDays } from "date-fns";
import sql from "sql-template-tag";
import { queryRows, type Database } from "../../src/db/query.ts";
import { refreshPostCounts } from "../../src/features/academy/postCounts/queries.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { insertRows, type FactoryContext } from "../factories/insertRow.ts";
import type { PostFields } from "../factories/posts.ts";
import { SAMPLE_USERS } from "./accounts.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";
import {
  AUTHOR_NAMES,
  FEATURED_QUESTIONS,
  FEATURED_REVIEWS,
  GENERAL_QUESTIONS,
  REVIEW_OPENINGS,
  REVIEW_OPINIONS,
} from "./postTexts.ts";
import { SeededRandom } from "./SeededRandom.ts";

const REVIEWED_ACADEMY_RATIO = 0.55;
const OPINION_PROBABILITY = 0.25;
const QUESTION_PROBABILITY = 0.2;

type OwnerFields = Pick<PostFields, "authorId" | "accountId">;

/** `index` wraps around AUTHOR_NAMES, so consecutive indexes give distinct authors. */
function getAuthorId(index: number): string {
  return `00000000-0000-4000-8070-${String(index % AUTHOR_NAMES.length).padStart(12, "0")}`;
}

function buildPost(fields: Omit<PostFields, "id" | "academyId">, academyId = SAMPLE_ACADEMY_ID) {
  return { id: randomUUID(), academyId, ...fields };
}

function buildReply(
  parentPost: PostFields,
  delayHours: number,
  fields: Pick<PostFields, "text" | "authorId" | "accountId">,
) {
  const createdAt = addHours(parentPost.createdAt, delayHours);
  return buildPost({ kind: "reply", parentPostId: parentPost.id, createdAt, ...fields });
}

/** Two of every three authors have a child on the roster. */
function buildFeaturedReviews(now: Date, ownerFields: OwnerFields, guardianIds: string[]) {
  return FEATURED_REVIEWS.flatMap(([rating, text, ownerReply], index) => {
    const createdAt = subDays(now, 2 + index * 8);
    const guardianId = index % 3 === 1 ? undefined : guardianIds[index];
    const review = buildPost({
      kind: "review",
      authorId: guardianId ?? getAuthorId(index),
      rating,
      text,
      createdAt,
    });
    if (!ownerReply) return [review];
    return [review, buildReply(review, 3, { text: ownerReply, ...ownerFields })];
  });
}

function buildFeaturedQuestions(now: Date, ownerFields: OwnerFields) {
  return FEATURED_QUESTIONS.flatMap(({ text, ownerReply, parentReply }, index) => {
    const authorId = getAuthorId(FEATURED_REVIEWS.length + index);
    const createdAt = subDays(now, 1 + index * 11);
    const question = buildPost({ kind: "question", authorId, text, createdAt });
    const posts = [question];
    if (ownerReply) posts.push(buildReply(question, 2, { text: ownerReply, ...ownerFields }));
    if (parentReply) {
      posts.push(buildReply(question, 5, { text: parentReply, authorId: getAuthorId(index) }));
    }
    return posts;
  });
}

function generatePosts(random: SeededRandom, academyId: string, now: Date) {
  const firstAuthorIndex = random.getInteger(0, AUTHOR_NAMES.length - 1);
  const opinions = REVIEW_OPINIONS.filter(() => random.getBoolean(OPINION_PROBABILITY));
  const contents: Pick<PostFields, "kind" | "rating" | "text">[] = opinions.map(
    ([rating, opinion]) => ({
      kind: "review",
      rating,
      text: `${random.pickItem(REVIEW_OPENINGS)} ${opinion}`,
    }),
  );
  if (random.getBoolean(QUESTION_PROBABILITY)) {
    contents.push({ kind: "question", text: random.pickItem(GENERAL_QUESTIONS) });
  }
  return contents.map((content, index) => {
    const authorId = getAuthorId(firstAuthorIndex + index);
    const createdAt = subDays(now, random.getInteger(1, 360));
    return buildPost({ ...content, authorId, createdAt }, academyId);
  });
}

/** Excludes the sample parent, so that they can still write a first review. */
async function listRosterGuardianIds(db: Database, accountId: string): Promise<string[]> {
  const guardians = await queryRows<{ userId: string }>(
    db,
    sql`
      SELECT user_id AS "userId" FROM guardians JOIN roster_entries USING (child_id)
      WHERE account_id = ${accountId} AND user_id <> ${SAMPLE_USERS.parent.id}
      ORDER BY roster_entries.name`,
  );
  return guardians.map((guardian) => guardian.userId);
}

export async function loadSamplePosts({ db, clock }: FactoryContext): Promise<void> {
  const now = clock.now();
  const random = new SeededRandom(70_707);
  const academies = await queryRows<{ id: string }>(
    db,
    sql`SELECT id FROM academies WHERE id <> ${SAMPLE_ACADEMY_ID} ORDER BY id`,
  );
  const academyIds = academies
    .filter(() => random.getBoolean(REVIEWED_ACADEMY_RATIO))
    .map((academy) => academy.id);
  const authors = AUTHOR_NAMES.map((displayName, index) => ({
    id: getAuthorId(index),
    email: `reviewer${index}@example.com`,
    role: "parent",
    displayName,
    language: "ko",
    createdAt: now,
  }));

  const { userId, accountId } = await getAcademyOwner({ db, clock }, SAMPLE_ACADEMY_ID);
  const ownerFields = { authorId: userId, accountId };

  await insertRows(db, "users", authors);
  await insertRows(db, "posts", [
    ...buildFeaturedReviews(now, ownerFields, await listRosterGuardianIds(db, accountId)),
    ...buildFeaturedQuestions(now, ownerFields),
    ...academyIds.flatMap((academyId) => generatePosts(random, academyId, now)),
  ]);
  await refreshPostCounts(db, [SAMPLE_ACADEMY_ID, ...academyIds]);
}
