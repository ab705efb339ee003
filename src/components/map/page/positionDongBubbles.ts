import { findClearOffset } from "./findClearOffset";

/** The app draws its header and its buttons over these edges of the page. */
const OVERLAY_INSETS_PX = { top: 52, right: 60 };

/** Moves each dong's bubble off the other markers. It stands for an area, so its position is free. */
export function positionDongBubbles(container: HTMLElement, bottomInset: number): void {
  const viewport = {
    x: 0,
    y: OVERLAY_INSETS_PX.top,
    width: container.clientWidth - OVERLAY_INSETS_PX.right,
    height: container.clientHeight - OVERLAY_INSETS_PX.top - bottomInset,
  };
  const obstacles = Array.from(
    container.querySelectorAll(".marker:not(.marker-dong) > *, .leaflet-control"),
    (element) => element.getBoundingClientRect(),
  );
  for (const bubble of Array.from(container.querySelectorAll<HTMLElement>(".marker-dong"))) {
    bubble.style.margin = "0";
    const { x, y } = findClearOffset(bubble.getBoundingClientRect(), obstacles, viewport);
    bubble.style.margin = `${y}px 0 0 ${x}px`;
    obstacles.push(bubble.getBoundingClientRect());
  }
}
