import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { Schemas } from "../../../api/types";
import { PendingTag } from "../../../components/edits/PendingTag";
import { Avatar } from "../../../components/ui/Avatar";
import { CheckMark } from "../../../components/ui/CheckMark";
import { Column, Row } from "../../../components/ui/Flex";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { Touchable } from "../../../components/ui/Touchable";
import { RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import type { RosterEntry } from "../../../types/roster";
import { describePayments } from "../../../utils/roster/invoices";
import { describeClasses, formatPaymentDay } from "../../../utils/roster/text";

/** The narrowest window, at the default text size, that has room for the avatar. */
const MIN_AVATAR_WINDOW_WIDTH = 350;

interface RosterRowProps {
  entry: RosterEntry;
  classes: Schemas["RosterClass"][];
  today: string;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

/** The rows of the virtualized list join into one card. */
export function RosterRow({
  entry,
  classes,
  today,
  isFirst,
  isLast,
  isSelected,
  onToggle,
}: RosterRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const paymentState = describePayments(entry, today);
  const detail =
    entry.status === "active"
      ? formatPaymentDay(entry.paymentDay)
      : t(`roster.status.${entry.status}`);

  return (
    <Row align="stretch" style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t("roster.selection.selectStudent", { name: entry.name })}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isSelected} />
      </Touchable>
      <Column fill>
        <ListRow
          leading={width / fontScale >= MIN_AVATAR_WINDOW_WIDTH && <Avatar name={entry.name} />}
          title={entry.name}
          caption={`${describeClasses(entry, classes)} · ${detail}`}
          trailing={
            entry.hasPendingEdit ? <PendingTag /> : paymentState && <Tag {...paymentState} />
          }
          hasChevron={false}
          onPress={() => navigation.navigate("RosterEntry", { rosterEntryId: entry.id })}
        />
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingRight: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: SPACE.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACE.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  checkbox: { paddingLeft: SPACE.lg, paddingRight: SPACE.md },
}));
