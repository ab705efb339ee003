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
    <Stack.Screen name="ChildDetail" getComponent={() => ChildDetailScreen} />
    <Stack.Screen name="EnrollmentDetail" getComponent={() => EnrollmentDetailScreen} />
    <Stack.Screen name="EnrollmentForm" getComponent={() => EnrollmentFormScreen} />
    <Stack.Screen name="FeeChange" getComponent={() => FeeChangeScreen} />
    <Stack.Screen name="FamilyWeek" getComponent={() => FamilyWeekScreen} />
    <Stack.Screen name="RefundEstimate" getComponent={() => RefundEstimateScreen} />
    <Stack.Screen name="TuitionDue" getComponent={() => TuitionDueScreen} />
    <Stack.Screen name="YearSummary" getComponent={() => YearSummaryScreen} />
  </Stack.Group>
);
