import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { hasErrorCode } from "../../api/errors";
import { TERMS_VERSION } from "../../api/legalTexts";
import type { Schemas } from "../../api/types";
import { useRequestSignInCode, useVerifySignInCode } from "../../hooks/api/useAccount";
import { useAction } from "../../hooks/useAction";
import { normalizeEmail } from "../../utils/account/signIn";

export const SIGN_IN_STEPS = ["email", "code", "profile"] as const;
export type SignInStep = (typeof SIGN_IN_STEPS)[number];

interface SignInValues {
  email: string;
  code: string;
  role: Schemas["Role"];
  displayName: string;
  isOldEnough: boolean;
  acceptsTerms: boolean;
  acceptsPrivacyPolicy: boolean;
}

const DEFAULT_VALUES: Omit<SignInValues, "role"> = {
  email: "",
  code: "",
  displayName: "",
  isOldEnough: false,
  acceptsTerms: false,
  acceptsPrivacyPolicy: false,
};

/** The steps share one form, so returning to an earlier step loses no input. */
export function useSignInFlow(initialRole: Schemas["Role"], onSignedIn: () => void) {
  const { control, formState, getValues, handleSubmit, reset, setValue } = useForm<SignInValues>({
    defaultValues: { ...DEFAULT_VALUES, role: initialRole },
  });
  const [step, setStep] = useState<SignInStep>("email");
  const [requestError, setRequestError] = useState<unknown>(null);
  const [codeSentAt, setCodeSentAt] = useState(() => new Date());
  const codeRequest = useRequestSignInCode();
  const verification = useVerifySignInCode();

  // A submitted form validates each keystroke, which would flag the next step's unfinished input.
  useEffect(() => {
    if (formState.isSubmitSuccessful) reset(undefined, { keepValues: true });
  }, [formState.isSubmitSuccessful, reset]);

  function showStep(nextStep: SignInStep, error: unknown = null) {
    if (nextStep === "code") setValue("code", "");
    setRequestError(error);
    setStep(nextStep);
  }

  async function requestCode() {
    try {
      await codeRequest.mutateAsync(normalizeEmail(getValues("email")));
      setCodeSentAt(new Date());
      showStep("code");
    } catch (error) {
      setRequestError(error);
    }
  }

  async function verifyCode({ email, code, role, displayName }: SignInValues) {
    try {
      await verification.mutateAsync({
        email: normalizeEmail(email),
        code,
        profile:
          step === "profile"
            ? { role, displayName, hasAcceptedTerms: true, termsVersion: TERMS_VERSION }
            : undefined,
      });
      onSignedIn();
    } catch (error) {
      const isCodeRefused =
        hasErrorCode(error, "invalidSignInCode") || hasErrorCode(error, "expiredSignInCode");
      if (isCodeRefused) showStep("code", error);
      else if (hasErrorCode(error, "profileRequired")) showStep("profile");
      else setRequestError(error);
    }
  }

  const submission = useAction(handleSubmit(step === "email" ? requestCode : verifyCode));
  return {
    control,
    step,
    requestError,
    hasFieldErrors: Object.keys(formState.errors).length > 0,
    codeSentAt,
    requestCode,
    submitStep: submission.runAction,
    isSubmitting: submission.isRunning,
    changeEmail: () => showStep("email"),
  };
}

export type SignInFlow = ReturnType<typeof useSignInFlow>;
