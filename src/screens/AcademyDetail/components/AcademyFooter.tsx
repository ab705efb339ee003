import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { Button } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { IconButton } from "../../../components/ui/IconButton";
import { SPACE } from "../../../constants/theme";
import { useCanActAsParent } from "../../../hooks/useCanActAsParent";
import type { Action } from "../../../hooks/useAction";
import { useDeviceServices } from "../../../services/DeviceServices";
import { CompareButton } from "./CompareButton";

interface AcademyFooterProps {
  academy: Schemas["Academy"];
  /** The course on screen, which is the one that joins the comparison. */
  course: Schemas["Course"] | null;
  onEditNote: Action;
}

export function AcademyFooter({ academy, course, onEditNote }: AcademyFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canInquire = useCanActAsParent(academy.id);
  const { systemApps } = useDeviceServices();
  const { id: academyId, name: academyName, phone, isVerified } = academy;

  if (canInquire && isVerified) {
    return (
      <Row wrap gap="sm" align="stretch">
        {phone !== null && (
          <IconButton
            variant="dashed"
            icon="call-outline"
            label={t("academyDetail.call")}
            onPress={() => systemApps.openDialer(phone)}
          />
        )}
        <CompareButton academy={academy} course={course} style={styles.narrowButton} />
        <Button
          style={styles.narrowButton}
          label={t("inquiries.open")}
          onPress={() => navigation.navigate("InquiryForm", { academyId, academyName })}
        />
      </Row>
    );
  }

  return (
    <>
      {canInquire && (
        <Footnote>
          {t(phone === null ? "inquiries.unverified" : "inquiries.unverifiedWithPhone")}
        </Footnote>
      )}
      <Row wrap gap="sm" align="stretch">
        <IconButton
          variant="dashed"
          icon="create-outline"
          label={t("academyDetail.note.open")}
          onPress={onEditNote}
        />
        <CompareButton academy={academy} course={course} style={styles.narrowButton} />
        {phone !== null && (
          <Button
            style={styles.narrowButton}
            icon="call"
            label={t("academyDetail.call")}
            onPress={() => systemApps.openDialer(phone)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ narrowButton: { flexGrow: 1, paddingHorizontal: SPACE.sm } });
