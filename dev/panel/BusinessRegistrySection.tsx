import { useQuery } from "@tanstack/react-query";
import { queryClient } from "../../src/cache/queryClient";
import { setSession } from "../../src/state/session";
import { formatBusinessNumber } from "../../src/utils/verification/businessNumber";
import { devServer } from "../apiConnection";
import { PanelSection } from "./PanelSection";

interface TestRegistry {
  tradeName: string;
  representativeName: string;
  openingDate: string;
  numbers: Record<string, string>;
}

async function describeTestRegistry(): Promise<string[]> {
  const { data } = await devServer.get<TestRegistry>("/business-registry");
  return [
    `Academy ${data.tradeName}, representative ${data.representativeName}, opened ${data.openingDate}`,
    ...Object.entries(data.numbers).map(
      ([name, digits]) => `${formatBusinessNumber(digits)}: ${name}`,
    ),
  ];
}

async function signInAsNewDirector(): Promise<void> {
  const role = "director";
  const { data } = await devServer.post<{ id: string; token: string }>("/users", { role });
  setSession({ token: data.token, userId: data.id, role });
}

export function BusinessRegistrySection() {
  const { data: lines } = useQuery(
    { queryKey: ["devBusinessRegistry"], queryFn: describeTestRegistry },
    queryClient,
  );
  return (
    <PanelSection
      title="Test business numbers"
      buttons={[{ label: "Sign in as an unverified director", onPress: signInAsNewDirector }]}
      lines={lines}
    />
  );
}
