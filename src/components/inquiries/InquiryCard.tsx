import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useDeviceServices } from "../../services/DeviceServices";
import { formatAge } from "../../utils/dates";
import { formatSenderName, type EditedInquiry } from "../../utils/inquiries";
import { PendingTag } from "../edits/PendingTag";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

interface InquiryCardProps {
  inquiry: EditedInquiry;
  /** An IconButton at the end of the first line. */
  headerAction?: ReactNode;
  /** Compact Chips opposite the call button. */
  children?: ReactNode;
}

/** An inquiry as its director sees it. */
export function InquiryCard({ inquiry, headerAction, children }: InquiryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { systemApps } = useDeviceServices();
  const { phone, message, note } = inquiry;
  const name = formatSenderName(inquiry);

  return (
    <Card role="article" gap="sm" style={styles.card}>
      <Row gap="sm" align="flex-start">
        <Row fill wrap style={styles.title}>
          <Text variant="heading">{name}</Text>
          {inquiry.childGrade && (
            <Tag tone="primary" label={t(`domain.childGrade.${inquiry.childGrade}`)} />
          )}
          {inquiry.source === "phone" && <Tag label={t("inquiries.byPhone.tag")} />}
          {inquiry.hasPendingEdit && <PendingTag />}
        </Row>
        <Text variant="caption" color="textMuted" style={styles.age}>
          {formatAge(inquiry.createdAt)}
        </Text>
        {headerAction !== undefined && <Row style={styles.headerAction}>{headerAction}</Row>}
      </Row>
      {message !== "" && (
        <Text variant="secondary" color={message === null ? "textMuted" : "text"}>
          {message ?? t("inquiries.erasedMessage")}
        </Text>
      )}
      {note !== "" && (
        <Row gap="sm" align="flex-start" style={styles.note}>
          <Icon name="lock-closed-outline" size={16} color="textMuted" />
          <Text variant="caption">{note}</Text>
        </Row>
      )}
      <Row wrap>
        {phone !== null && (
          <Chip
            isCompact
            icon="call-outline"
            label={t("common.call")}
            aria-label={t("inquiries.callLabel", { name })}
            onPress={() => systemApps.openDialer(phone)}
          />
        )}
        <Row justify="flex-end" style={styles.actions}>
          {children}
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingBottom: SPACE.sm },
  title: { columnGap: 6, rowGap: 2 },
  age: { marginTop: 3 },
  headerAction: { marginVertical: -10, marginLeft: -SPACE.sm, marginRight: -SPACE.md },
  note: { padding: SPACE.sm, borderRadius: RADIUS.tag, backgroundColor: colors.neutralSoft },
  actions: { flexGrow: 1, columnGap: 6 },
}));
