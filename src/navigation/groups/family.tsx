import { ChildDetailScreen } from "../../screens/ChildDetail";
import { EnrollmentDetailScreen } from "../../screens/EnrollmentDetail";
import { EnrollmentFormScreen } from "../../screens/EnrollmentForm";
import { FeeChangeScreen } from "../../screens/FeeChange";
import { Stack } from "../Stack";

export const familyScreens = (
  <Stack.Group>
    <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
    <Stack.Screen name="EnrollmentDetail" component={EnrollmentDetailScreen} />
    <Stack.Screen name="EnrollmentForm" component={EnrollmentFormScreen} />
    <Stack.Screen name="FeeChange" component={FeeChangeScreen} />
  </Stack.Group>
);
