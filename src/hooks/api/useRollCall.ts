import { useIsFocused } from "@react-navigation/native";
import { queryOptions, useQueries, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { getRollCall } from "../../api/classSessions";
import type { Schemas } from "../../api/types";
import { getUsableData } from "../../cache/getUsableData";
import { useAccountKey } from "../../cache/queryKeys";
import { applyMarkEdits } from "../../utils/attendance/rollCall";
import { useToday } from "../time/useToday";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useQueuedEdits } from "./useQueuedEdits";

const POLLING_INTERVAL_MS = 15_000;
const OPERATION_IDS = ["updateRollCall"] as const;

type SessionKey = Pick<Schemas["ClassSession"], "id" | "date">;

function useRollCallOptions() {
  const academyId = useCurrentAcademy().id;
  const academyKey = useAccountKey("rollCall", academyId);
  return ({ id, date }: SessionKey) =>
    queryOptions({
      queryKey: [...academyKey, date, id],
      queryFn: ({ signal }) => getRollCall({ academyId, date, classSessionId: id }, { signal }),
      meta: { isCachedOffline: true },
    });
}

/** Caches the roll calls, so that they open in a classroom without a connection. */
export function usePrefetchedRollCalls(classSessions: SessionKey[]): void {
  const getOptions = useRollCallOptions();
  const enabled = useIsFocused();
  useQueries({
    queries: classSessions.map((key) => ({ ...getOptions(key), enabled, staleTime: Infinity })),
  });
}

/** A session's students, with the queued marks applied. */
export function useRollCall(key: SessionKey) {
  const isFocused = useIsFocused();
  const isToday = key.date === useToday();
  const query = useQuery({
    ...useRollCallOptions()(key),
    refetchInterval: isFocused && isToday && POLLING_INTERVAL_MS,
  });
  const edits = useQueuedEdits(OPERATION_IDS, query.dataUpdatedAt);
  const rollCall = getUsableData(query);
  const students = useMemo(
    () => (rollCall ? applyMarkEdits(rollCall, edits) : []),
    [rollCall, edits],
  );
  return {
    query,
    classSession: rollCall?.classSession,
    instructorNames: rollCall?.instructorNames ?? [],
    students,
  };
}
