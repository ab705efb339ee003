import { useTranslation } from "react-i18next";
import { getErrorMessage, isTransientError } from "../../api/errors";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import type { ScreenProps } from "../../types/navigation";
import { CodeStep } from "./components/CodeStep";
import { EmailStep } from "./components/EmailStep";
import { ProfileStep } from "./components/ProfileStep";
import { StepIndicator } from "./components/StepIndicator";
import { useExpiredSessionGuard } from "./useExpiredSessionGuard";
import { useSignInFlow } from "./useSignInFlow";

const STEP_COMPONENTS = { email: EmailStep, code: CodeStep, profile: ProfileStep };

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const flow = useSignInFlow(route.params?.initialRole ?? "parent", () => {
    if (navigation.isFocused()) navigation.goBack();
  });
  useExpiredSessionGuard();
  const { step, requestError } = flow;
  const Step = STEP_COMPONENTS[step];

  return (
    <StackScreen
      actions={<StepIndicator step={step} />}
      footer={
        <>
          {requestError !== null && (
            <Banner icon="alert-circle" tone="danger" message={getErrorMessage(requestError)} />
          )}
          {/* On a small phone the agreements are below the visible area. */}
          {step === "profile" && flow.hasFieldErrors && (
            <Banner icon="alert-circle" message={t("signIn.profile.incomplete")} />
          )}
          <Button
            label={
              isTransientError(requestError) ? t("common.tryAgain") : t(`signIn.${step}.submit`)
            }
            isBusy={flow.isSubmitting}
            onPress={flow.submitStep}
          />
        </>
      }
    >
      <ScrollContent key={step}>
        <Step flow={flow} />
      </ScrollContent>
    </StackScreen>
  );
}
