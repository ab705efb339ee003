import { deviceName, modelName } from "expo-device";
import { Platform } from "react-native";

/** iOS 16 reports every deviceName as "iPhone", and Android's modelName is a code such as "SM-S931N". */
export const expoDeviceName = Platform.OS === "ios" ? modelName : (deviceName ?? modelName);
