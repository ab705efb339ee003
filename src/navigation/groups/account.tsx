import { AcceptGuardianInviteScreen } from "../../screens/AcceptGuardianInvite";
import { ChangeEmailScreen } from "../../screens/ChangeEmail";
import { CreditsScreen } from "../../screens/Credits";
import { DeleteAccountScreen } from "../../screens/DeleteAccount";
import { FavoritesScreen } from "../../screens/Favorites";
import { LegalDocumentScreen } from "../../screens/LegalDocument";
import { MyInfoScreen } from "../../screens/MyInfo";
import { PairStudentScreen } from "../../screens/PairStudent";
import { SignedInPhonesScreen } from "../../screens/SignedInPhones";
import { SignInScreen } from "../../screens/SignIn";
import { SupportScreen } from "../../screens/Support";
import { Stack } from "../Stack";

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="AcceptGuardianInvite" getComponent={() => AcceptGuardianInviteScreen} />
    <Stack.Screen name="ChangeEmail" getComponent={() => ChangeEmailScreen} />
    <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
    <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
    <Stack.Screen name="Favorites" getComponent={() => FavoritesScreen} />
    <Stack.Screen name="LegalDocument" getComponent={() => LegalDocumentScreen} />
    <Stack.Screen name="MyInfo" getComponent={() => MyInfoScreen} />
    <Stack.Screen name="PairStudent" getComponent={() => PairStudentScreen} />
    <Stack.Screen name="SignedInPhones" getComponent={() => SignedInPhonesScreen} />
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="Support" getComponent={() => SupportScreen} />
  </Stack.Group>
);
