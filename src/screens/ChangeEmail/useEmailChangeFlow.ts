import { useState } from "react";
import { useForm } from "react-hook-form";
import { ApiError, getErrorMessage, hasErrorCode } from "../../api/errors";
import { useChangeEmail, useRequestEmailChangeCodes } from "../../hooks/api/useEmailChange";
import { useAction } from "../../hooks/useAction";
import { normalizeEmail } from "../../utils/account/signIn";

export const CODE_FIELDS = ["currentEmailCode", "newEmailCode"] as const;
type Codes = Record<(typeof CODE_FIELDS)[number], string>;

export interface CodeRequest {
  newEmail: string;
  sentAt: Date;
}

export function useEmailChangeFlow(onChanged: () => void) {
  const addressForm = useForm({ defaultValues: { newEmail: "" } });
  const codesForm = useForm<Codes>({ defaultValues: { currentEmailCode: "", newEmailCode: "" } });
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const [requestError, setRequestError] = useState<unknown>(null);
  const codesMutation = useRequestEmailChangeCodes();
  const changeMutation = useChangeEmail();

  const getNewEmail = () => normalizeEmail(addressForm.getValues("newEmail"));

  function editAddress() {
    codesForm.reset();
    setRequestError(null);
    setCodeRequest(null);
  }

  async function requestCodes() {
    const newEmail = getNewEmail();
    setRequestError(null);
    try {
      await codesMutation.mutateAsync(newEmail);
      setCodeRequest({ newEmail, sentAt: new Date() });
    } catch (error) {
      setRequestError(error);
    }
  }

  function showChangeError(error: unknown) {
    if (hasErrorCode(error, "emailInUse")) {
      editAddress();
      addressForm.setError("newEmail", { message: getErrorMessage(error) });
      return;
    }
    const messages = error instanceof ApiError ? error.fields : {};
    const refusedFields = CODE_FIELDS.filter((name) => name in messages);
    for (const name of refusedFields) {
      codesForm.setValue(name, "");
      codesForm.setError(name, { message: messages[name] });
    }
    if (refusedFields.length === 0) setRequestError(error);
  }

  async function submitCodes(codes: Codes) {
    setRequestError(null);
    try {
      await changeMutation.mutateAsync({ newEmail: getNewEmail(), ...codes });
      onChanged();
    } catch (error) {
      showChangeError(error);
    }
  }

  const submission = useAction(
    codeRequest ? codesForm.handleSubmit(submitCodes) : addressForm.handleSubmit(requestCodes),
  );
  return {
    addressControl: addressForm.control,
    codesControl: codesForm.control,
    codeRequest,
    requestError,
    requestCodes,
    editAddress,
    submitStep: submission.runAction,
    isSubmitting: submission.isRunning,
  };
}

export type EmailChangeFlow = ReturnType<typeof useEmailChangeFlow>;
