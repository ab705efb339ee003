import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Button } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Flex";
import { useDeviceServices } from "../../../services/DeviceServices";
import { CompareButton } from "./CompareButton";

interface AcademyFooterProps {
  academy: Schemas["Academy"];
  /** The course on screen, which is the one that joins the comparison. */
  course: Schemas["Course"] | null;
}

export function AcademyFooter({ academy, course }: AcademyFooterProps) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const { phone } = academy;

  return (
    <Row gap="sm" align="stretch">
      <CompareButton academy={academy} course={course} />
      {phone !== null && (
        <Button
          fill
          icon="call"
          label={t("academyDetail.call")}
          onPress={() => systemApps.openDialer(phone)}
        />
      )}
    </Row>
  );
}
