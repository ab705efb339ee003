import { useMutation } from "@tanstack/react-query";
import { changeEmail, requestEmailChangeCodes } from "../../api/emailChange";

export function useRequestEmailChangeCodes() {
  return useMutation({ mutationFn: requestEmailChangeCodes });
}

export function useChangeEmail() {
  return useMutation({ mutationFn: changeEmail, meta: { invalidates: ["profile"] } });
}
