import { Linking } from "react-native";
import { createExpoLinks } from "./links";

it("reports the launch URL to the first subscriber only", async () => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue("hakwongil://invite#ABCDE-12345");
  const links = createExpoLinks();
  const listener = jest.fn();

  links.subscribe(listener);
  links.subscribe(listener);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([["hakwongil://invite#ABCDE-12345"]]);
});
