import { useTranslation } from "react-i18next";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { useSheet } from "../../../hooks/useSheet";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import { getRateBasis } from "../../../utils/comparison/monthlyCost";
import { formatHoursCell, UNKNOWN_VALUE } from "../../../utils/comparison/tableText";
import { EditPill } from "./EditPill";
import { HoursSheet } from "./HoursSheet";

export function HoursCell({ column }: { column: ComparisonColumn }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { academyName, course, cost, entry } = column;
  const { feeKRW } = getRateBasis(course, entry);
  if (feeKRW === null)
    return (
      <Text variant="secondary" align="center">
        {UNKNOWN_VALUE}
      </Text>
    );

  const hoursText = cost.hours === null ? t("compare.hours.enter") : formatHoursCell(column);
  return (
    <>
      <Touchable
        aria-label={t("compare.hours.label", { name: academyName, hours: hoursText })}
        onPress={sheet.open}
      >
        <EditPill text={hoursText} />
      </Touchable>
      <HoursSheet {...sheet.props} column={column} feeKRW={feeKRW} />
    </>
  );
}
