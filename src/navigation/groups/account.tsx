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
    <Stack.Screen name="AcceptGuardianInvite" component={AcceptGuardianInviteScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Favorites" component={FavoritesScreen} />
    <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    <Stack.Screen name="MyInfo" component={MyInfoScreen} />
    <Stack.Screen name="PairStudent" component={PairStudentScreen} />
    <Stack.Screen name="SignedInPhones" component={SignedInPhonesScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
  </Stack.Group>
);
