import { BillingScreen } from "../../screens/Billing";
import { BillingSettingsScreen } from "../../screens/BillingSettings";
import { ChargeFormScreen } from "../../screens/ChargeForm";
import { FamilyInvoiceScreen } from "../../screens/FamilyInvoice";
import { FamilyInvoicesScreen } from "../../screens/FamilyInvoices";
import { InvoiceScreen } from "../../screens/Invoice";
import { StudentFeeScreen } from "../../screens/StudentFee";
import { renderMemberLayout } from "../MemberLayout";
import { Stack } from "../Stack";

export const billingScreens = (
  <>
    <Stack.Group screenLayout={renderMemberLayout}>
      <Stack.Screen name="Billing" getComponent={() => BillingScreen} />
      <Stack.Screen name="BillingSettings" getComponent={() => BillingSettingsScreen} />
      <Stack.Screen name="Invoice" getComponent={() => InvoiceScreen} />
      <Stack.Screen name="StudentFee" getComponent={() => StudentFeeScreen} />
      <Stack.Screen name="ChargeForm" getComponent={() => ChargeFormScreen} />
    </Stack.Group>
    <Stack.Screen name="FamilyInvoices" getComponent={() => FamilyInvoicesScreen} />
    <Stack.Screen name="FamilyInvoice" getComponent={() => FamilyInvoiceScreen} />
  </>
);
