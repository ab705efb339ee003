import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Schemas } from "../../../api/types";
import { PendingTag } from "../../../components/edits/PendingTag";
import { Avatar } from "../../../components/ui/Avatar";
import { CheckMark } from "../../../components/ui/CheckMark";
import { Column, Row } from "../../../components/ui/Flex";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { Touchable } from "../../../components/ui/Touchable";
import { SPACE } from "../../../constants/theme";
import type { RosterEntry } from "../../../types/roster";
import { describePayments } from "../../../utils/billing/invoices";
import { joinParts } from "../../../utils/joinParts";
import { describeClasses, formatPaymentDay } from "../../../utils/roster/text";

/** The narrowest window, at the default text size, that has room for the avatar. */
const MIN_AVATAR_WINDOW_WIDTH = 350;

interface RosterRowProps {
  entry: RosterEntry;
  title: string;
  classes: Schemas["RosterClass"][];
  today: string;
  isSelected: boolean;
  onToggle: (rosterEntryIds: string[]) => void;
}

export const RosterRow = memo(function RosterRow({
  entry,
  title,
  classes,
  today,
  isSelected,
  onToggle,
}: RosterRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const paymentState = describePayments(entry, today);
  const paymentDay = entry.paymentDay && formatPaymentDay(entry.paymentDay);
  const detail = entry.status === "active" ? paymentDay : t(`roster.status.${entry.status}`);

  return (
    <Row align="stretch" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t("roster.selection.selectStudent", { name: title })}
        onPress={() => onToggle([entry.id])}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isSelected} />
      </Touchable>
      <Column fill>
        <ListRow
          leading={width / fontScale >= MIN_AVATAR_WINDOW_WIDTH && <Avatar name={entry.name} />}
          title={title}
          caption={joinParts([describeClasses(entry, classes), detail])}
          trailing={
            entry.hasPendingEdit ? <PendingTag /> : paymentState && <Tag {...paymentState} />
          }
          hasChevron={false}
          onPress={() => navigation.navigate("RosterEntry", { rosterEntryId: entry.id })}
        />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  // Extends the checkbox's touch area to the card's edge.
  row: { marginLeft: -SPACE.lg },
  checkbox: { paddingLeft: SPACE.lg, paddingRight: SPACE.md },
});
