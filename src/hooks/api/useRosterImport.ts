import { useMutation } from "@tanstack/react-query";
import { importRoster, previewRosterImport, readRosterSheets } from "../../api/rosterImport";
import type { RequestBody } from "../../api/types";
import { STUDENT_QUERIES } from "../../cache/queryNames";
import { useCurrentAcademy } from "../useCurrentAcademy";
import { useIdempotentMutation } from "./useIdempotentMutation";

export function useReadRosterSheets() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (body: RequestBody<"readRosterSheets">) => readRosterSheets(academyId, body),
  });
}

export function usePreviewRosterImport() {
  const { id: academyId } = useCurrentAcademy();
  return useMutation({
    mutationFn: (body: RequestBody<"previewRosterImport">) => previewRosterImport(academyId, body),
  });
}

export function useImportRoster() {
  const { id: academyId } = useCurrentAcademy();
  return useIdempotentMutation(
    (body: RequestBody<"importRoster">, options) => importRoster(academyId, body, options),
    { invalidates: [...STUDENT_QUERIES, "listing"] },
  );
}
