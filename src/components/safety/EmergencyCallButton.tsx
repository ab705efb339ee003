import { AlarmButton, type AlarmButtonProps } from "./AlarmButton";

export function EmergencyCallButton(props: Omit<AlarmButtonProps, "icon" | "isEmergency">) {
  return <AlarmButton isEmergency icon="call" {...props} />;
}
