import type { Workbooks } from "../../src/services/workbooks";
import { recordSystemCall } from "../deviceSimulation";

export const browserWorkbooks: Workbooks = {
  share({ base64, fileName }) {
    const link = document.createElement("a");
    link.href = `data:application/octet-stream;base64,${base64}`;
    link.download = `${fileName}.xlsx`;
    link.click();
    return recordSystemCall("shareWorkbook", fileName);
  },
};
