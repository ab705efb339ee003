import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Section } from "../../../components/ui/Section";
import { useConfirmSignOut } from "../../../hooks/api/useAccount";
import { PhoneCard } from "./PhoneCard";

export function CurrentPhoneSection({ device }: { device: Schemas["SignedInDevice"] }) {
  const { t } = useTranslation();
  const confirmSignOut = useConfirmSignOut();
  return (
    <Section title={t("signedInPhones.thisPhone")}>
      <PhoneCard device={device} onSignOut={confirmSignOut} />
    </Section>
  );
}
