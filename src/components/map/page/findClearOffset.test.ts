import { findClearOffset } from "./findClearOffset";

const VIEWPORT = { x: 0, y: 0, width: 400, height: 400 };
const BUBBLE = { x: 100, y: 100, width: 100, height: 40 };

describe("findClearOffset", () => {
  it("returns no offset for a box that overlaps nothing", () => {
    expect(findClearOffset(BUBBLE, [], VIEWPORT)).toEqual({ x: 0, y: 0 });
  });

  it("returns the shortest offset that clears an obstacle", () => {
    const cluster = { x: 130, y: 124, width: 40, height: 40 };

    expect(findClearOffset(BUBBLE, [cluster], VIEWPORT)).toEqual({ x: 0, y: -16 });
  });

  it("keeps the box inside the viewport", () => {
    const cluster = { x: 130, y: 24, width: 40, height: 40 };

    expect(findClearOffset({ ...BUBBLE, y: 0 }, [cluster], VIEWPORT)).toEqual({ x: 0, y: 64 });
  });
});
