import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { EmptyState } from "../../../components/ui/EmptyState";

/** What an invite link shows until an adult is signed in. */
export function SignInStep({ isStudent }: { isStudent: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen
      footer={
        !isStudent && (
          <Button
            label={t("familyInvites.link.signIn")}
            onPress={() => navigation.navigate("SignIn")}
          />
        )
      }
    >
      <ScrollContent>
        <EmptyState
          title={t("familyInvites.link.title")}
          message={t(
            isStudent ? "familyInvites.link.studentMessage" : "familyInvites.link.message",
          )}
        />
      </ScrollContent>
    </StackScreen>
  );
}
