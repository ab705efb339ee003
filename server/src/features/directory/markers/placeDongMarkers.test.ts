import { expect, it } from "vitest";
import { placeDongMarkers } from "./placeDongMarkers.ts";

const VIEW = { south: 0, west: 0, north: 14, east: 14 };
const SPACING_DEGREES = 1;

function placeBubble(bubble, pin) {
  return placeDongMarkers([pin], [bubble], VIEW, SPACING_DEGREES).at(-1);
}

it("keeps the position of a bubble that covers no pin", () => {
  expect(placeBubble({ lat: 7, lng: 7 }, { lat: 2, lng: 2 })).toEqual({ lat: 7, lng: 7 });
});

it("moves a bubble one spacing away from the pin that it covers", () => {
  expect(placeBubble({ lat: 7, lng: 7 }, { lat: 7, lng: 7 })).toEqual({ lat: 6, lng: 7 });
});

it("keeps a moved bubble inside the view", () => {
  expect(placeBubble({ lat: 0, lng: 7 }, { lat: 0, lng: 7 })).toEqual({ lat: 1, lng: 7 });
});
