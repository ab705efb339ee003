import { enqueueNotification } from "../../features/notifications/enqueueNotification.ts";
import { listOpenAccounts } from "../listings/academyQueries.ts";
import type { ImportTransaction } from "../runImport.ts";
import { getSourceId, type DirectoryRecord } from "./directoryRecord.ts";

/**
 * An omitted academy with an open account stays open. Each complete refresh warns the operator
 * about it, and the first one notifies its owner.
 */
export async function reportOmittedAccounts(
  { db, startedAt, report }: ImportTransaction,
  newlyOmittedRecords: DirectoryRecord[],
  earlierOmittedRecords: DirectoryRecord[],
): Promise<void> {
  const newSourceIds = newlyOmittedRecords.map(getSourceId);
  const sourceIds = [...newSourceIds, ...earlierOmittedRecords.map(getSourceId)];

  for (const account of await listOpenAccounts(db, sourceIds)) {
    const { accountId, academyId, academyName, sourceId } = account;
    report.warnings.push(
      `The source omits ${academyName} (${sourceId}), which stays open because it has an academy ` +
        `account. If it has closed, run revoke-owner ${academyId}.`,
    );
    if (!newSourceIds.includes(sourceId)) continue;

    await enqueueNotification(
      { db, clock: { now: () => startedAt } },
      {
        kind: "verificationResult",
        recipients: "members",
        accountId,
        permission: "manageAccount",
        academyId,
        title: {
          ko: `교육청 자료에서 ${academyName} 정보가 빠졌어요`,
          en: `${academyName} is missing from the education office's data`,
        },
        body: {
          ko: "학원길에서는 지금처럼 검색되고 쓸 수 있어요. 계속 운영 중이라면 교육지원청에 등록 상태를 확인해 주세요.",
          en: "It stays in Search and works as before. If it is still open, check its registration with your education office.",
        },
      },
    );
  }
}
