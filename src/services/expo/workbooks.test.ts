import { shareAsync } from "expo-sharing";
import { expoWorkbooks } from "./workbooks";

const mockWrite = jest.fn();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((...segments) => ({
    uri: segments.join("/"),
    create: jest.fn(),
    write: mockWrite,
  })),
}));

const shareWorkbook = () => expoWorkbooks.share({ base64: "UEsDBA==", fileName: "영어/수학 기록" });

it("decodes the content into the file", async () => {
  await shareWorkbook();

  expect(mockWrite).toHaveBeenCalledWith("UEsDBA==", { encoding: "base64" });
});

it("shares the file under a safe name", async () => {
  await shareWorkbook();

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/영어 수학 기록.xlsx", expect.anything());
});
