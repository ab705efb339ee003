import type { DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { appendReason } from "../../../domain/localizedText.ts";
import {
  enqueueNotification,
  enqueueNotifications,
} from "../../notifications/enqueueNotification.ts";
import type { SettledReport } from "./queries.ts";
import type { ListingReportOutcome, ListingReportTopic } from "./schemas.ts";

const TOPIC_NAMES: Record<ListingReportTopic, LocalizedText> = {
  closed: { ko: "운영", en: "status" },
  stillOpen: { ko: "운영", en: "status" },
  moved: { ko: "주소", en: "address" },
  phone: { ko: "전화번호", en: "phone number" },
  fee: { ko: "학원비", en: "tuition" },
  subject: { ko: "과목", en: "subject list" },
  other: { ko: "학원", en: "listing" },
};

export function notifyOwnerOfReport(
  context: DatabaseContext,
  accountId: string,
  topic: ListingReportTopic,
) {
  const { ko, en } = TOPIC_NAMES[topic];
  return enqueueNotification(context, {
    kind: "listingReport",
    recipients: "members",
    accountId,
    permission: "editListing",
    title: { ko: "학원 정보를 확인해 주세요", en: "Check your listing" },
    body: {
      ko: `${ko} 정보가 실제와 다르다는 제보가 왔어요.`,
      en: `Someone reported that your ${en} is wrong.`,
    },
  });
}

function describeOutcome(topic: ListingReportTopic, outcome: ListingReportOutcome): LocalizedText {
  const { ko, en } = TOPIC_NAMES[topic];
  if (outcome === "corrected") {
    return {
      ko: `알려 주신 ${ko} 정보를 고쳤어요. 고맙습니다.`,
      en: `The ${en} that you reported is corrected. Thank you.`,
    };
  }
  return {
    ko: `알려 주신 ${ko} 정보를 확인했고, 그대로 두기로 했어요.`,
    en: `The ${en} that you reported was checked and stays as it is.`,
  };
}

export function notifyOfOutcome(
  context: DatabaseContext,
  reports: SettledReport[],
  outcome: ListingReportOutcome,
  reason?: string,
) {
  const contents = reports.map(({ reporterId, academyId, academyName, topic }) => ({
    recipients: [reporterId],
    academyId,
    title: { ko: academyName, en: academyName },
    body: appendReason(describeOutcome(topic, outcome), reason),
  }));
  return enqueueNotifications(context, "listingReportResult", contents);
}
