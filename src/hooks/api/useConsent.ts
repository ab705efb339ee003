import { useMutation } from "@tanstack/react-query";
import { acceptTerms } from "../../api/account";
import { confirmGuardianConsent, requestConsentCode } from "../../api/linking";

export function useAcceptTerms() {
  return useMutation({ mutationFn: acceptTerms, meta: { invalidates: ["profile"] } });
}

export function useRequestConsentCode() {
  return useMutation({ mutationFn: requestConsentCode });
}

export function useConfirmGuardianConsent() {
  return useMutation({
    mutationFn: confirmGuardianConsent,
    meta: { invalidates: ["profile", "childLinks"] },
  });
}
