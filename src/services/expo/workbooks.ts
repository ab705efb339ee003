import { shareAsync } from "expo-sharing";
import type { Workbooks } from "../workbooks";
import { createSharedFile } from "./sharedFile";

export const expoWorkbooks: Workbooks = {
  async share({ base64, fileName }) {
    const file = createSharedFile(fileName, "xlsx");
    file.create({ overwrite: true });
    file.write(base64, { encoding: "base64" });
    await shareAsync(file.uri, {
      mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
      UTI: "org.openxmlformats.spreadsheetml.sheet",
      dialogTitle: fileName,
    });
  },
};
