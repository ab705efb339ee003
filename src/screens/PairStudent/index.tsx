import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { StepHeading } from "../../components/account/StepHeading";
import { CodeField, validateCode } from "../../components/codes/CodeField";
import { CodeInstructions } from "../../components/codes/CodeInstructions";
import { useCodeForm } from "../../components/codes/useCodeForm";
import { FormField } from "../../components/forms/FormField";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Footnote } from "../../components/ui/Footnote";
import { useRedeemPairingCode } from "../../hooks/api/useLinking";
import { useDevicePermission } from "../../hooks/device/useDevicePermission";
import { useSheet } from "../../hooks/useSheet";
import type { ScreenProps } from "../../types/navigation";
import { showSuccessToast } from "../../state/toast";
import { ScannerSheet } from "./components/ScannerSheet";

export function PairStudentScreen({ navigation }: ScreenProps<"PairStudent">) {
  const { t } = useTranslation();
  const scannerSheet = useSheet();
  const cameraPermission = useDevicePermission("qrScanner");
  const redemption = useRedeemPairingCode();
  const form = useCodeForm(t("linking.pair.submit"), async (code) => {
    await redemption.mutateAsync(code);
    showSuccessToast(t("linking.pair.done"));
    navigation.popTo("Tabs", { screen: "Home" });
  });

  async function openScanner() {
    Keyboard.dismiss();
    await cameraPermission.requestPermission();
    scannerSheet.open();
  }

  return (
    <StackScreen footer={<Button {...form.buttonProps} />}>
      <ScrollContent>
        <StepHeading title={t("linking.pair.title")} message={t("linking.pair.message")} />
        <Card gap="md">
          <FormField control={form.control} name="code" isRequired validate={validateCode}>
            {(field) => (
              <CodeField
                label={t("linking.pair.label")}
                onSubmitEditing={form.submitForm}
                {...field}
              />
            )}
          </FormField>
          <Button
            variant="dashed"
            icon="scan"
            label={t("linking.pair.scan")}
            onPress={openScanner}
          />
        </Card>
        <CodeInstructions
          steps={[
            t("linking.pair.openFamily"),
            t("linking.pair.openChild"),
            t("linking.pair.issueCode"),
          ]}
        />
        <Footnote icon="lock-closed-outline">{t("linking.pair.privacy")}</Footnote>
      </ScrollContent>
      <ScannerSheet
        {...scannerSheet.props}
        hasPermission={cameraPermission.status === "granted"}
        onCode={form.submitCode}
      />
    </StackScreen>
  );
}
