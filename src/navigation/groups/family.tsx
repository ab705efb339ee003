import type { RequestBody, Schemas } from "../../api/types";
import { ChildDetailScreen } from "../../screens/ChildDetail";
import { EnrollmentDetailScreen } from "../../screens/EnrollmentDetail";
import { EnrollmentFormScreen } from "../../screens/EnrollmentForm";
import { FeeChangeScreen } from "../../screens/FeeChange";
import { Stack } from "../Stack";

export type FamilyParamList = {
  ChildDetail: { childId: string };
  EnrollmentDetail: { childId: string; enrollmentId: string };
  /** Adds an enrollment unless `enrollmentId` is given. */
  EnrollmentForm: {
    childId: string;
    enrollmentId?: string;
    initialValues?: Partial<RequestBody<"createEnrollment">>;
    refusedEditId?: string;
  };
  FeeChange: {
    childId: string;
    enrollmentId: string;
    month?: string;
    items?: Schemas["FeeItem"][];
    refusedEditId?: string;
  };
};

export const familyScreens = (
  <Stack.Group>
    <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
    <Stack.Screen name="EnrollmentDetail" component={EnrollmentDetailScreen} />
    <Stack.Screen name="EnrollmentForm" component={EnrollmentFormScreen} />
    <Stack.Screen name="FeeChange" component={FeeChangeScreen} />
  </Stack.Group>
);
