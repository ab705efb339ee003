import { t } from "i18next";
import type { Post, PostedAcademy } from "../../types/community";
import { formatAge } from "../../utils/dates";

export function formatAuthorName({ authorName }: Post): string {
  return authorName ?? t("community.post.deletedAuthor");
}

export function formatPostAge({ createdAt, isEdited }: Post): string {
  const age = formatAge(createdAt);
  return isEdited ? t("community.post.edited", { age }) : age;
}

export function describeAnswerers({ isVerified }: PostedAcademy): string {
  return t(isVerified ? "community.questions.ownerAnswers" : "community.questions.parentsAnswer");
}
