import { appendHonorific } from "../../../domain/localizedText.ts";
import type { AccessChange } from "./notifyAccessChanges.ts";
import { UNPAIRED_STUDENT_MESSAGE } from "./phoneChanges.ts";

interface LinkedChild {
  id: string;
  name: string;
  parentId: string;
  studentUserId: string | null;
}

interface Guardian {
  id: string;
  displayName: string;
}

export function describeNewGuardian(
  child: LinkedChild,
  { id, displayName }: Guardian,
): AccessChange {
  const title = { ko: "새 보호자가 연결됐어요", en: "Guardian added" };
  return {
    childId: child.id,
    guardianMessage: {
      sourceUserId: id,
      title,
      body: {
        ko: `${appendHonorific(displayName)}이 ${child.name} 학생의 보호자가 되었어요.`,
        en: `${displayName} is now a guardian of ${child.name}.`,
      },
    },
    studentMessage: {
      sourceUserId: id,
      title,
      body: {
        ko: `이제 ${appendHonorific(displayName)}도 내 등·하원과 내가 공유한 위치를 볼 수 있어요.`,
        en: `${displayName} can now see your attendance, and your location when you share it.`,
      },
    },
  };
}

export function describeGuardianRemoval(
  child: LinkedChild,
  { id, displayName }: Guardian,
): AccessChange {
  const message = {
    sourceUserId: id,
    title: { ko: "보호자 연결이 해제됐어요", en: "Guardian removed" },
    body: {
      ko: `${appendHonorific(displayName)}은 이제 ${child.name} 학생의 보호자가 아니에요.`,
      en: `${displayName} is no longer a guardian of ${child.name}.`,
    },
  };
  const formerGuardianMessage = {
    userId: id,
    sourceUserId: child.parentId,
    title: message.title,
    body: {
      ko: `이제 ${child.name} 학생의 정보를 볼 수 없고, 경보음과 등·하원 알림도 오지 않아요.`,
      en: `You no longer see ${child.name}'s records or get their alarms and attendance alerts.`,
    },
  };
  return {
    childId: child.id,
    guardianMessage: message,
    studentMessage: message,
    formerUserMessages: [formerGuardianMessage],
  };
}

/** The text outlives the deleted account, so it does not name the guardian. */
export function describeGuardianDeletion(child: LinkedChild): AccessChange {
  const message = {
    title: { ko: "보호자가 탈퇴했어요", en: "A guardian left" },
    body: {
      ko: `${child.name} 학생의 보호자 한 분이 탈퇴해서 더는 알림을 받지 않아요.`,
      en: `One of ${child.name}'s guardians deleted their account and no longer gets alerts.`,
    },
  };
  return { childId: child.id, guardianMessage: message, studentMessage: message };
}

export function describeNewPrimaryGuardian(
  child: LinkedChild,
  { id, displayName }: Guardian,
): AccessChange {
  return {
    childId: child.id,
    guardianMessage: {
      sourceUserId: id,
      title: { ko: "대표 보호자가 바뀌었어요", en: "New primary guardian" },
      body: {
        ko: `${appendHonorific(displayName)}이 ${child.name} 학생의 대표 보호자가 되었어요.`,
        en: `${displayName} is now the primary guardian of ${child.name}.`,
      },
    },
  };
}

export function describeChildDeletion(
  child: LinkedChild,
  otherGuardians: Guardian[],
): AccessChange {
  const guardianMessages = otherGuardians.map(({ id }) => ({
    userId: id,
    sourceUserId: child.parentId,
    title: { ko: "아이 정보가 삭제됐어요", en: "Child deleted" },
    body: {
      ko: `대표 보호자가 ${child.name} 학생의 정보를 삭제했어요. 경보음과 등·하원 알림은 더 오지 않아요.`,
      en: `The primary guardian deleted ${child.name}'s records. Their alarms and attendance alerts have stopped.`,
    },
  }));
  const studentMessages = child.studentUserId
    ? [{ ...UNPAIRED_STUDENT_MESSAGE, userId: child.studentUserId }]
    : [];
  return {
    childId: child.id,
    guardianMessage: null,
    formerUserMessages: [...guardianMessages, ...studentMessages],
  };
}
