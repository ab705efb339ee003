import { Linking, Platform } from "react-native";
import { expoSystemApps } from "./systemApps";

it("opens a text message with an encoded body", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

  await expoSystemApps.openTextMessage("010-0000-1001", "a&b");

  const expectedUrls = { ios: "sms:01000001001&body=a%26b", android: "sms:01000001001?body=a%26b" };
  expect(openURL).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});
