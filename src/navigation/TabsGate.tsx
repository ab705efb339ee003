import type { PropsWithChildren } from "react";
import { TERMS_VERSION } from "../api/legalTexts";
import { useProfile } from "../hooks/api/useProfile";
import { AppUpdateScreen } from "../screens/AppUpdate";
import { TermsUpdateScreen } from "../screens/TermsUpdate";
import { useAppUpdateStore } from "../state/appUpdate";

/** Replaces only the tabs, so an alarm screen stays above it, and a push can open one. */
export function TabsGate({ children }: PropsWithChildren) {
  const isUpdateRequired = useAppUpdateStore((state) => state.isRequired);
  const pendingTermsVersion = useProfile().data?.pendingTermsVersion;

  if (isUpdateRequired) return <AppUpdateScreen />;
  // A build requests consent only to the texts that it contains.
  if (pendingTermsVersion === TERMS_VERSION) return <TermsUpdateScreen />;
  return children;
}
