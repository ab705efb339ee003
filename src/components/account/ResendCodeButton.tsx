import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/time/useNow";
import type { Action } from "../../hooks/useAction";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";

const RESEND_DELAY_SECONDS = 60;

/** Shows a countdown until the mail sent at `sentAt` has had time to arrive. */
export function ResendCodeButton({ sentAt, onPress }: { sentAt: Date; onPress: Action }) {
  const { t } = useTranslation();
  const remainingSeconds = RESEND_DELAY_SECONDS - differenceInSeconds(useNow(1000), sentAt);

  if (remainingSeconds <= 0)
    return <TextButton label={t("signIn.code.resend")} onPress={onPress} />;
  return (
    <Text isTabular variant="secondary" color="textMuted">
      {t("signIn.code.resendIn", { count: remainingSeconds })}
    </Text>
  );
}
