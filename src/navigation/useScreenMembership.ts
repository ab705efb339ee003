import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import type { Schemas } from "../api/types";
import { selectAcademy, useSelectedMembership } from "../state/memberships";

/**
 * The membership of the academy that the screen opened in. A notification that opens another academy
 * above it therefore leaves its form intact, and returning selects its academy again.
 */
export function useScreenMembership(memberships: Schemas["Membership"][] = []) {
  const selectedAcademyId = useSelectedMembership(memberships)?.academy.id;
  const [academyId, setAcademyId] = useState(selectedAcademyId);
  if (academyId === undefined && selectedAcademyId !== undefined) setAcademyId(selectedAcademyId);

  useFocusEffect(
    useCallback(() => {
      if (academyId !== undefined) selectAcademy(academyId);
    }, [academyId]),
  );
  return memberships.find(({ academy }) => academy.id === academyId);
}
