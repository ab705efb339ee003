import type { AccessChange, AccessMessage } from "./notifyAccessChanges.ts";

interface NamedChild {
  id: string;
  name: string;
}

export const UNPAIRED_STUDENT_MESSAGE: AccessMessage = {
  title: { ko: "보호자 연결이 해제됐어요", en: "Your pairing ended" },
  body: {
    ko: "이제 경보음을 울려도 보호자께 알림이 가지 않아요. QR 출석과 위치 공유도 쓸 수 없어요.",
    en: "Your alarm no longer alerts a guardian. QR attendance and location sharing have stopped.",
  },
};

export function describePairing({ id, name }: NamedChild): AccessChange {
  return {
    childId: id,
    guardianMessage: {
      title: { ko: "아이 휴대폰이 연결됐어요", en: "Phone paired" },
      body: {
        ko: `${name} 학생의 휴대폰이 새로 연결됐어요. 전에 쓰던 휴대폰이 있다면 로그아웃됐어요. 모르는 연결이라면 바로 해제해 주세요.`,
        en: `${name} has a newly paired phone, and any earlier one is signed out. If you didn't expect this, unpair it.`,
      },
    },
  };
}

export function describeStudentSignOut({ id, name }: NamedChild): AccessChange {
  return {
    childId: id,
    guardianMessage: {
      title: { ko: "아이 휴대폰이 로그아웃됐어요", en: "Phone signed out" },
      body: {
        ko: `다시 연결할 때까지 ${name} 학생의 경보음 알림, QR 출석, 위치 공유가 멈춰요.`,
        en: `${name}'s alarm alerts, QR attendance and location sharing stop until the phone is signed in again.`,
      },
    },
  };
}

export function describeUnpairing({ id, name }: NamedChild, studentUserId: string): AccessChange {
  return {
    childId: id,
    guardianMessage: {
      title: { ko: "아이 휴대폰 연결이 해제됐어요", en: "Phone unpaired" },
      body: {
        ko: `다시 연결할 때까지 ${name} 학생의 경보음 알림, QR 출석, 위치 공유가 멈춰요.`,
        en: `${name}'s alarm alerts, QR attendance and location sharing stop until you pair again.`,
      },
    },
    formerUserMessages: [{ ...UNPAIRED_STUDENT_MESSAGE, userId: studentUserId }],
  };
}
