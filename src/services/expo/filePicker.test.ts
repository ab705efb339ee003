import { getDocumentAsync } from "expo-document-picker";
import { expoFilePicker } from "./filePicker";

const mockDelete = jest.fn();

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async () => ({
    assets: [{ name: "a.csv", uri: "file:///cache/a.csv" }],
  })),
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ size: 3, base64: async () => "YWJj", delete: mockDelete })),
}));

const pickFile = (maxSizeBytes = 3) =>
  expoFilePicker.pickFile({ mimeTypes: ["text/csv"], maxSizeBytes });

describe("expoFilePicker", () => {
  it.each([
    [3, "YWJj"],
    [2, null],
  ])("returns the content only within maxSizeBytes %i", async (maxSizeBytes, base64) => {
    expect(await pickFile(maxSizeBytes)).toEqual({ name: "a.csv", base64 });
  });

  it("deletes the cached copy", async () => {
    await pickFile();

    expect(mockDelete).toHaveBeenCalled();
  });

  it("returns null when the user cancels", async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await pickFile()).toBeNull();
  });
});
