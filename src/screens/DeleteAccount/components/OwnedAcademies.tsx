import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { BeforeClosingSection } from "../../../components/ownership/BeforeClosingSection";
import { ClosingSummary } from "../../../components/ownership/ClosingSummary";
import { useMemberships } from "../../../hooks/api/useMemberships";
import { useClosingPreview } from "../../../hooks/api/useOwnership";

function OwnedAcademy({ academy }: Pick<Schemas["Membership"], "academy">) {
  const { t } = useTranslation();
  const preview = useClosingPreview(academy.id).data;
  return (
    <>
      <ClosingSummary
        academyName={academy.name}
        message={t("ownership.closing.deletionSummary")}
        preview={preview}
      />
      <BeforeClosingSection academyId={academy.id} />
    </>
  );
}

/** The academy accounts that close with the user's deletion. */
export function OwnedAcademies() {
  const memberships = useMemberships().data?.memberships ?? [];
  return memberships
    .filter(({ role }) => role === "owner")
    .map(({ academy }) => <OwnedAcademy key={academy.id} academy={academy} />);
}
