import { File } from "expo-file-system";
import { createTileArchive } from "./tileArchive";

jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///tiles.pmtiles" }) }),
  },
}));
jest.mock("expo-file-system", () => ({ File: jest.fn(), FileMode: { ReadOnly: "r" } }));

function mockArchiveFile(content = [0]) {
  const handle = {
    offset: 0,
    readBytes: jest.fn((length) =>
      Uint8Array.from(content.slice(handle.offset, handle.offset + length)),
    ),
    close: jest.fn(),
  };
  const open = jest.fn(() => handle);
  File.mockImplementation(() => ({ open }));
  return { open, handle };
}

describe("createTileArchive", () => {
  it("reads length bytes from offset", async () => {
    mockArchiveFile([10, 11, 12, 13, 14]);

    expect(await createTileArchive(1).readBytes(1, 3)).toEqual(Uint8Array.of(11, 12, 13));
  });

  it("opens the asset's local file read-only", async () => {
    const { open } = mockArchiveFile();

    await createTileArchive(1).readBytes(0, 1);

    expect(File).toHaveBeenCalledWith("file:///tiles.pmtiles");
    expect(open).toHaveBeenCalledWith("r");
  });

  it("closes the handle when the read fails", async () => {
    const { handle } = mockArchiveFile();
    handle.readBytes.mockImplementation(() => {
      throw new Error("EIO");
    });

    await expect(createTileArchive(1).readBytes(0, 1)).rejects.toThrow("EIO");

    expect(handle.close).toHaveBeenCalledTimes(1);
  });
});
