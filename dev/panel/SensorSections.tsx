import { useDeviceSimulation, type DeviceSimulation } from "../deviceSimulation";
import { createPositionAtDistance } from "../samplePosition";
import { PanelSection } from "./PanelSection";

const POSITIONS = {
  "80 m": createPositionAtDistance(80),
  "400 m": createPositionAtDistance(400),
  "poor accuracy": { ...createPositionAtDistance(80), accuracyM: 3000 },
  mocked: { ...createPositionAtDistance(80), isMocked: true },
  timeout: null,
};

const LOCATION_ACCESS = {
  granted: "granted",
  denied: "permissionDenied",
  approximate: "approximatePermission",
  "services off": "servicesOff",
} as const;

const PERMISSIONS = { granted: "granted", denied: "denied", undetermined: "undetermined" } as const;

interface ChoiceSectionProps<Key extends keyof DeviceSimulation> {
  title: string;
  field: Key;
  valuesByLabel: Record<string, DeviceSimulation[Key]>;
}

function ChoiceSection<Key extends keyof DeviceSimulation>({
  title,
  field,
  valuesByLabel,
}: ChoiceSectionProps<Key>) {
  const currentValue = useDeviceSimulation((state) => state[field]);
  const buttons = Object.entries(valuesByLabel).map(([label, value]) => ({
    label,
    // A reload restores the simulation from JSON, which loses object identity.
    isActive: JSON.stringify(value) === JSON.stringify(currentValue),
    onPress: () => useDeviceSimulation.setState({ [field]: value }),
  }));
  return <PanelSection title={title} buttons={buttons} />;
}

/** Controls the browser stand-ins. A phone uses its real sensors and permissions. */
export function SensorSections() {
  return (
    <>
      <ChoiceSection
        title="Position from the sample academy"
        field="position"
        valuesByLabel={POSITIONS}
      />
      <ChoiceSection
        title="Location access"
        field="locationAccess"
        valuesByLabel={LOCATION_ACCESS}
      />
      <ChoiceSection
        title="Camera permission"
        field="cameraPermission"
        valuesByLabel={PERMISSIONS}
      />
      <ChoiceSection
        title="Notification permission"
        field="notificationPermission"
        valuesByLabel={PERMISSIONS}
      />
    </>
  );
}
