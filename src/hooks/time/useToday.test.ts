import { act, renderHook } from "@testing-library/react-native";
import { useToday } from "./useToday";

it("returns the next date at midnight in Seoul", () => {
  jest.setSystemTime(new Date("2027-01-31T23:59:50+09:00"));
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current).toBe("2027-02-01");
});
