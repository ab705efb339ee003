import { formatEntranceCode, type EntranceCode } from "../../src/utils/attendance/entranceCode";
import { devServer } from "../apiConnection";
import { useDeviceSimulation } from "../deviceSimulation";
import { PanelSection } from "./PanelSection";

async function presentEntranceCode(overrides?: Partial<EntranceCode>): Promise<void> {
  const { data } = await devServer.get<EntranceCode>("/sample-entrance-code");
  useDeviceSimulation.setState({ qrPayload: formatEntranceCode({ ...data, ...overrides }) });
}

const BUTTONS = [
  { label: "sample academy", onPress: () => presentEntranceCode() },
  { label: "forged", onPress: () => presentEntranceCode({ signature: "A".repeat(22) }) },
];

export function EntranceCodeSection() {
  return <PanelSection title="Present an entrance code to the camera" buttons={BUTTONS} />;
}
