import { useNavigation } from "@react-navigation/native";
import { RefusedEdits } from "../edits/RefusedEdits";

export function RefusedProfileEdits() {
  const navigation = useNavigation();
  return (
    <RefusedEdits
      operationIds={["updateAcademy"]}
      getReopenAction={(edit) => () =>
        navigation.navigate("AcademyProfile", { changes: edit.input.body, refusedEditId: edit.id })
      }
    />
  );
}
