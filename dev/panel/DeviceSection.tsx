import { useDeviceSimulation } from "../deviceSimulation";
import { PanelSection } from "./PanelSection";

const VISIBLE_CALL_COUNT = 5;

export function DeviceSection() {
  const { isOffline, systemCalls } = useDeviceSimulation();
  const toggleOffline = () => useDeviceSimulation.setState({ isOffline: !isOffline });
  return (
    <PanelSection
      title="Network and system calls"
      buttons={[{ label: "offline", isActive: isOffline, onPress: toggleOffline }]}
      lines={systemCalls
        .slice(-VISIBLE_CALL_COUNT)
        .reverse()
        .map(({ name, argument = "" }) => `${name} ${argument}`)}
    />
  );
}
