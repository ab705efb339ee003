import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { expoPdf } from "./pdf";

const mockMove = jest.fn();

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({
    uri: "file:///cache/Print/uuid.pdf",
    numberOfPages: 1,
  })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((...segments) => ({ uri: segments.join("/"), move: mockMove })),
}));

const sharePdf = (fileName = "학원 비교") => expoPdf.share({ html: "<p>본문</p>", fileName });

describe("expoPdf", () => {
  it("prints on A4", async () => {
    await sharePdf();

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: "<p>본문</p>", width: 595, height: 842 }),
    );
  });

  it("ignores the system font size", async () => {
    await sharePdf();

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  it("overwrites an earlier file of the same name", async () => {
    await sharePdf();

    expect(mockMove).toHaveBeenCalledWith(expect.anything(), { overwrite: true });
  });

  it.each([
    ["학원 비교", "학원 비교"],
    ["../영어/수학: 100%", "영어 수학 100"],
    ["가".repeat(200), "가".repeat(60)],
  ])("shares fileName %# under a safe name", async (fileName, expectedName) => {
    await sharePdf(fileName);

    expect(shareAsync).toHaveBeenCalledWith(
      `file:///cache/${expectedName}.pdf`,
      expect.objectContaining({ mimeType: "application/pdf", UTI: "com.adobe.pdf" }),
    );
  });
});
