import type { Context } from "../../../dependencies.ts";
import { appendHonorific } from "../../../domain/localizedText.ts";
import { formatLocalizedTime } from "../../../time/seoulTime.ts";
import type { LockedChild } from "../children/queries.ts";
import {
  enqueueNotification,
  enqueueNotifications,
} from "../../notifications/enqueueNotification.ts";
import type { EndedShare } from "./shareQueries.ts";

export function notifyShareStarted(
  context: Context,
  { id, name }: Pick<LockedChild, "id" | "name">,
) {
  const time = formatLocalizedTime(context.clock.now());
  return enqueueNotification(context, {
    kind: "locationSharingStarted",
    recipients: "guardians",
    childId: id,
    title: { ko: "위치 공유가 시작됐어요", en: "Location sharing started" },
    body: {
      ko: `${name} 학생이 ${time.ko}에 위치 공유를 켰어요. 지도에서 확인해 보세요.`,
      en: `${name} turned on location sharing at ${time.en}. Tap to open the map.`,
    },
  });
}

export async function notifySharesEnded(context: Context, shares: EndedShare[]) {
  if (shares.length === 0) return;
  const contents = shares.map(({ childId, childName, endedAt, hasExpired }) => {
    const time = formatLocalizedTime(endedAt);
    return {
      recipients: "guardians" as const,
      childId,
      title: { ko: "위치 공유가 끝났어요", en: "Location sharing ended" },
      body: hasExpired
        ? {
            ko: `${childName} 학생의 위치 공유가 시간이 다 되어 ${time.ko}에 끝났어요.`,
            en: `${childName}'s location sharing reached its time limit at ${time.en}.`,
          }
        : {
            ko: `${childName} 학생의 위치 공유가 ${time.ko}에 꺼졌어요.`,
            en: `${childName}'s location sharing was turned off at ${time.en}.`,
          },
    };
  });
  await enqueueNotifications(context, "locationSharingEnded", contents);
}

export function notifyShareRequested(
  context: Context,
  childId: string,
  guardian: { id: string; displayName: string },
) {
  const time = formatLocalizedTime(context.clock.now());
  return enqueueNotification(context, {
    kind: "locationSharingRequested",
    recipients: "student",
    childId,
    sourceUserId: guardian.id,
    title: { ko: "지금 어디예요?", en: "Where are you?" },
    body: {
      ko: `${appendHonorific(guardian.displayName)}이 ${time.ko}에 위치 공유를 부탁했어요.`,
      en: `${guardian.displayName} asked you to share your location at ${time.en}.`,
    },
  });
}
