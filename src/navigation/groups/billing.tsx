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
      <Stack.Screen name="Billing" component={BillingScreen} />
      <Stack.Screen name="BillingSettings" component={BillingSettingsScreen} />
      <Stack.Screen name="Invoice" component={InvoiceScreen} />
      <Stack.Screen name="StudentFee" component={StudentFeeScreen} />
      <Stack.Screen name="ChargeForm" component={ChargeFormScreen} />
    </Stack.Group>
    <Stack.Screen name="FamilyInvoices" component={FamilyInvoicesScreen} />
    <Stack.Screen name="FamilyInvoice" component={FamilyInvoiceScreen} />
  </>
);
