import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorMessage, isTransientError } from "../../api/errors";
import { useAction } from "../../hooks/useAction";

/** The form of a CodeField named "code". A rejection of `redeemCode` becomes the field's error. */
export function useCodeForm(submitLabel: string, redeemCode: (code: string) => Promise<void>) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    defaultValues: { code: "" },
  });
  const { runAction: submitForm, isRunning } = useAction(
    handleSubmit(async ({ code }) => {
      try {
        await redeemCode(code);
      } catch (error) {
        const type = isTransientError(error) ? "transient" : "refused";
        setError("code", { type, message: getErrorMessage(error) });
      }
    }),
  );

  function submitCode(code: string) {
    setValue("code", code);
    submitForm();
  }

  const label = formState.errors.code?.type === "transient" ? t("common.tryAgain") : submitLabel;
  return {
    control,
    submitForm,
    submitCode,
    buttonProps: { label, isBusy: isRunning, onPress: submitForm },
  };
}
