import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import { useMemberships } from "../../../hooks/api/useMemberships";
import { VerificationStatus } from "./VerificationStatus";

/** The pending or rejected verification of a user who is already a member. */
export function OtherVerification() {
  const { t } = useTranslation();
  const verification = useMemberships().data?.verification;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!verification?.reason) return null;

  const isPending = verification.status === "pending";
  return (
    <>
      <Banner
        icon={isPending ? "time" : "alert-circle"}
        tone={isPending ? "warning" : "danger"}
        message={t("myAcademy.otherVerification", { name: verification.academyName })}
        caption={t(`verification.status.${verification.status}`)}
        action={
          <TextButton
            label={t(isExpanded ? "common.close" : "common.showMore")}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {isExpanded && (
        <VerificationStatus verification={verification} reason={verification.reason} />
      )}
    </>
  );
}
