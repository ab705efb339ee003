import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { testEnvironment } from "../../../test/testEnvironment";
import { DeviceServicesContext } from "../../services/DeviceServices";
import { useCurrentPosition } from "./useCurrentPosition";

function ServicesProvider({ children }) {
  return <DeviceServicesContext value={testEnvironment.services}>{children}</DeviceServicesContext>;
}

async function requestDeniedPosition() {
  testEnvironment.services.location.getCurrentPosition.mockResolvedValue({
    status: "permissionDenied",
  });
  const { result } = renderHook(() => useCurrentPosition(), { wrapper: ServicesProvider });
  await act(() => result.current.requestPosition());
  return result;
}

describe("useCurrentPosition", () => {
  it("keeps the fault of a failed request", async () => {
    const result = await requestDeniedPosition();

    expect(result.current.fault).toBe("permissionDenied");
  });

  it.each([
    ["granted", null],
    ["approximatePermission", "approximatePermission"],
  ])("updates the fault when the app resumes with access %s", async (access, expectedFault) => {
    const result = await requestDeniedPosition();
    testEnvironment.services.location.getAccess.mockResolvedValue(access);

    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    await act(async () => emitAppState("active"));

    expect(result.current.fault).toBe(expectedFault);
  });
});
