import type { DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { appendReason } from "../../../domain/localizedText.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import type { LockedPost } from "./reportQueries.ts";

const AUTHOR_BODIES = {
  hidden: { ko: "내 글이 운영 정책에 따라 가려졌어요.", en: "Our team hid your post." },
  hiddenTemporarily: {
    ko: "권리 침해 신고로 내 글이 최대 30일 동안 가려져요. 이의가 있으면 고객 지원으로 알려 주세요.",
    en: "Your post is hidden for up to 30 days on a rights complaint. Contact support to object.",
  },
  keptHidden: {
    ko: "검토 결과 내 글을 계속 가리기로 했어요.",
    en: "We finished our review, and your post stays hidden.",
  },
  restored: { ko: "가려졌던 내 글이 다시 공개되었어요.", en: "Your hidden post is visible again." },
};

const REPORTER_BODIES = {
  hidden: {
    ko: "신고하신 글을 확인하고 가렸어요.",
    en: "We reviewed the post that you reported and hid it.",
  },
  hiddenTemporarily: {
    ko: "신고하신 글을 임시로 가렸어요. 30일 안에 검토 결과를 알려 드릴게요.",
    en: "We hid the post that you reported for now, and will decide within 30 days.",
  },
  keptHidden: {
    ko: "검토 결과 신고하신 글을 계속 가리기로 했어요.",
    en: "We finished our review, and the post that you reported stays hidden.",
  },
  restored: {
    ko: "검토 결과 신고하신 글을 다시 공개했어요.",
    en: "We finished our review, and the post that you reported is visible again.",
  },
  dismissed: {
    ko: "신고하신 글을 확인했어요. 운영 정책에 어긋나지 않아 그대로 두었어요.",
    en: "We reviewed the post that you reported. It follows our rules, so it stays.",
  },
};

function notifyUsers(
  context: DatabaseContext,
  { academyId, academyName }: LockedPost,
  userIds: (string | null)[],
  body: LocalizedText,
) {
  return enqueueNotification(context, {
    kind: "moderation",
    recipients: userIds.filter((userId) => userId !== null),
    academyId,
    title: { ko: academyName, en: academyName },
    body,
  });
}

export function notifyAuthor(
  context: DatabaseContext,
  post: LockedPost,
  decision: keyof typeof AUTHOR_BODIES,
  reason?: string,
) {
  return notifyUsers(context, post, [post.authorId], appendReason(AUTHOR_BODIES[decision], reason));
}

export function notifyReporters(
  context: DatabaseContext,
  post: LockedPost,
  decision: keyof typeof REPORTER_BODIES,
  reports: { reporterId: string | null }[],
) {
  const reporterIds = reports.map((report) => report.reporterId);
  return notifyUsers(context, post, reporterIds, REPORTER_BODIES[decision]);
}
