import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Button } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Flex";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { formatMoney } from "../../../utils/money";
import type { PaymentDraft } from "./PaymentSheet";

interface PaymentButtonsProps {
  invoice: Schemas["InvoiceDetail"];
  onRecord: (draft: PaymentDraft) => void;
}

export function PaymentButtons({ invoice, onRecord }: PaymentButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabled = !useIsOnline();
  const { balanceKRW, rosterEntryId, month } = invoice;
  const recordBalance = () => onRecord({ invoice, isPartial: false });

  if (balanceKRW === null) {
    return (
      <Row gap="sm" align="stretch">
        <Button
          variant="dashed"
          label={t("invoice.enterAmount")}
          disabled={disabled}
          onPress={() => navigation.navigate("StudentFee", { rosterEntryId, fromMonth: month })}
        />
        <Button
          fill
          label={t("invoice.receivedUnknown")}
          disabled={disabled}
          onPress={recordBalance}
        />
      </Row>
    );
  }
  if (balanceKRW < 0) {
    return (
      <Button
        label={t("invoice.refundedAmount", { amount: formatMoney(-balanceKRW) })}
        disabled={disabled}
        onPress={recordBalance}
      />
    );
  }
  return (
    <Row gap="sm" align="stretch">
      <Button
        variant="dashed"
        label={t("invoice.receivedPart")}
        disabled={disabled}
        onPress={() => onRecord({ invoice, isPartial: true })}
      />
      <Button
        fill
        label={t("invoice.receivedAmount", { amount: formatMoney(balanceKRW) })}
        disabled={disabled}
        onPress={recordBalance}
      />
    </Row>
  );
}
