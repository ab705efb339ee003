import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const linking: Translation<typeof ko.linking> = {
  code: {
    incomplete: "Enter all 10 letters and digits.",
    copy: "Copy code",
    copied: "Code copied.",
    share: "Send invite",
    qrCode: "QR code",
    expired: "This code has expired.",
    reissue: "Create a new code",
    daysLeft: "{{count}} days left",
    hoursLeft: "{{count}} hours left",
    hoursLeft_one: "1 hour left",
    minutesLeft: "{{minutes}}:{{seconds}} left",
  },
};
