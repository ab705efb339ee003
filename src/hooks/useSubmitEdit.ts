import { useNavigation } from "@react-navigation/native";
import { useDeviceServices } from "../services/DeviceServices";
import type { EditRequest } from "../state/queuedEdits";
import { enqueueEdit } from "../sync/editQueue";
import { useDiscardGuard } from "./useDiscardGuard";

/** Guards a form screen's unsaved input. The returned function queues its edits and closes it. */
export function useSubmitEdit(isDirty: boolean, refusedEditId?: string) {
  const navigation = useNavigation();
  const { haptics } = useDeviceServices();
  const allowLeaving = useDiscardGuard(isDirty);

  return function submitEdit(...requests: EditRequest[]): void {
    // The button can be pressed again while the screen slides out.
    if (!navigation.isFocused()) return;
    for (const request of requests) enqueueEdit(request, refusedEditId);
    haptics.play("success");
    allowLeaving();
    navigation.goBack();
  };
}
