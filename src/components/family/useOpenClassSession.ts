import { useNavigation } from "@react-navigation/native";
import type { FamilyClassSession } from "../../utils/family/classSessions";

/** Returns a function that opens a class's enrollment, or its child when there is none. */
export function useOpenClassSession() {
  const navigation = useNavigation();
  return function openClassSession({ childId, enrollmentId }: FamilyClassSession): void {
    if (enrollmentId) navigation.navigate("EnrollmentDetail", { childId, enrollmentId });
    else navigation.navigate("ChildDetail", { childId });
  };
}
