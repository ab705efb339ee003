import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { LinkRow } from "../../../components/ui/LinkRow";
import { useRequireSignIn } from "../../../hooks/useRequireSignIn";
import { useSheet } from "../../../hooks/useSheet";
import { useSession } from "../../../state/session";
import { ListingReportSheet } from "./ListingReportSheet";

export function ListingReportLink({ academy }: { academy: Schemas["Academy"] }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const sheet = useSheet();
  const isStudent = useSession()?.role === "student";
  if (isStudent) return null;

  async function openSheet() {
    if (await requireSignIn()) sheet.open();
  }

  return (
    <>
      <LinkRow icon="flag-outline" label={t("listingReports.prompt")} onPress={openSheet} />
      <ListingReportSheet academy={academy} {...sheet.props} />
    </>
  );
}
