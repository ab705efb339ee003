import type { ChangeDefinition } from "./ChangeDefinition.ts";

export const KIOSK_DEFINITIONS = {
  kioskAdded: {
    category: "members",
    createTitle: (name) => ({
      ko: `‘${name}’ 출석 기기를 설정했어요`,
      en: `Set up the kiosk “${name}”`,
    }),
  },
  kioskRevoked: {
    category: "members",
    createTitle: (name) => ({
      ko: `‘${name}’ 출석 기기를 해제했어요`,
      en: `Removed the kiosk “${name}”`,
    }),
  },
  kioskEnded: {
    category: "members",
    createTitle: (name) => ({
      ko: `‘${name}’ 출석 기기를 그 기기에서 해제했어요`,
      en: `Ended the kiosk “${name}” on the device`,
    }),
  },
} satisfies Record<string, ChangeDefinition>;
