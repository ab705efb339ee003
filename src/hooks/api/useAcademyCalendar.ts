import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import * as classSessionsApi from "../../api/classSessions";
import { useAccountKey } from "../../cache/queryKeys";
import { ACADEMY_ATTENDANCE_QUERIES } from "../../cache/queryNames";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

const CALENDAR_META = { invalidates: ACADEMY_ATTENDANCE_QUERIES };

/** The language is part of the key, because the server names the holidays. */
export function useAcademyCalendar(month: string) {
  const { id } = useCurrentAcademy();
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: useAccountKey("academyCalendar", id, month, i18n.language),
    queryFn: ({ signal }) => classSessionsApi.getAcademyCalendar(id, month, { signal }),
  });
}

export function useSetClosure() {
  return useMutation({ mutationFn: classSessionsApi.setClosure, meta: CALENDAR_META });
}

export function useSetHolidayOpen() {
  return useMutation({ mutationFn: classSessionsApi.setHolidayOpen, meta: CALENDAR_META });
}

export function useSetClassSessionCancelled() {
  return useMutation({
    mutationFn: classSessionsApi.setClassSessionCancelled,
    meta: CALENDAR_META,
  });
}

export function useMoveClassSession() {
  return useIdempotentMutation(classSessionsApi.moveClassSession, CALENDAR_META);
}

export function useAddMakeUpSession() {
  return useIdempotentMutation(classSessionsApi.addMakeUpSession, CALENDAR_META);
}

export function useChangeSessionVisitors() {
  return useMutation({ mutationFn: classSessionsApi.changeSessionVisitors, meta: CALENDAR_META });
}
