import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getErrorMessage, isTransientError } from "../../api/errors";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { useProfile } from "../../hooks/api/useProfile";
import { showSuccessToast } from "../../state/toast";
import { AddressStep } from "./components/AddressStep";
import { CodesStep } from "./components/CodesStep";
import { useEmailChangeFlow } from "./useEmailChangeFlow";

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProfile();
  const flow = useEmailChangeFlow(() => {
    showSuccessToast(t("emailChange.done"));
    if (navigation.isFocused()) navigation.goBack();
  });
  const { codeRequest, requestError } = flow;
  const step = codeRequest ? "codes" : "address";

  return (
    <StackScreen
      title={t("emailChange.title")}
      footer={
        <>
          {requestError !== null && (
            <Banner icon="alert-circle" tone="danger" message={getErrorMessage(requestError)} />
          )}
          <Button
            label={t(
              isTransientError(requestError) ? "common.tryAgain" : `emailChange.${step}.submit`,
            )}
            disabled={!query.data}
            isBusy={flow.isSubmitting}
            onPress={flow.submitStep}
          />
        </>
      }
    >
      <ScrollContent key={step}>
        <QueryContent query={query} skeleton={<ListCardShape rowCount={2} />}>
          {({ email }) =>
            codeRequest ? (
              <CodesStep flow={flow} currentEmail={email ?? ""} {...codeRequest} />
            ) : (
              <AddressStep flow={flow} currentEmail={email ?? ""} />
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
