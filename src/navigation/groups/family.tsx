import { ChildDetailScreen } from "../../screens/ChildDetail";
import { EnrollmentDetailScreen } from "../../screens/EnrollmentDetail";
import { EnrollmentFormScreen } from "../../screens/EnrollmentForm";
import { FamilyWeekScreen } from "../../screens/FamilyWeek";
import { FeeChangeScreen } from "../../screens/FeeChange";
import { RefundEstimateScreen } from "../../screens/RefundEstimate";
import { TuitionDueScreen } from "../../screens/TuitionDue";
import { YearSummaryScreen } from "../../screens/YearSummary";
import { Stack } from "../Stack";

export const familyScreens = (
  <Stack.Group>
    <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
    <Stack.Screen name="EnrollmentDetail" component={EnrollmentDetailScreen} />
    <Stack.Screen name="EnrollmentForm" component={EnrollmentFormScreen} />
    <Stack.Screen name="FeeChange" component={FeeChangeScreen} />
    <Stack.Screen name="FamilyWeek" component={FamilyWeekScreen} />
    <Stack.Screen name="RefundEstimate" component={RefundEstimateScreen} />
    <Stack.Screen name="TuitionDue" component={TuitionDueScreen} />
    <Stack.Screen name="YearSummary" component={YearSummaryScreen} />
  </Stack.Group>
);
