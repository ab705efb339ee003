/* startMap.ts sets the variables from the app's theme. */
.map {
  --tone: var(--primaryText);
  position: fixed;
  inset: 0;
  background: var(--land);
  font-family: var(--fontFamily);
  outline: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}
.is-muted {
  --tone: var(--textMuted);
}

.map .leaflet-bottom {
  bottom: var(--bottomInset);
}
.map.leaflet-container .leaflet-control-attribution {
  margin: 0 8px 4px 0;
  border-radius: 6px;
  background: var(--surface);
  color: var(--textMuted);
  font-size: 9px;
  opacity: 0.9;
}
.map .leaflet-bottom .leaflet-control-scale {
  margin: 0 0 6px 10px;
}
.map .leaflet-control-scale-line {
  padding: 0 2px;
  border-width: 1px;
  border-color: var(--textMuted);
  background: none;
  color: var(--textMuted);
  font-size: 9px;
  text-shadow: none;
}
@media (max-width: 310px) {
  .leaflet-control-scale {
    display: none;
  }
}
.outline-grid .leaflet-tile {
  box-shadow: inset 1px 1px var(--border);
}

.circle {
  fill: var(--tone);
  fill-opacity: 0.12;
  stroke: var(--tone);
  stroke-width: 1.5;
  stroke-dasharray: 5 5;
}

/* The button is the touch target. Its center, or the tip of its symbol, is at the position. */
.marker {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  font: 700 13px/18px var(--fontFamily);
  white-space: nowrap;
  transform: translate(-50%, -50%);
}
.marker:active {
  opacity: 0.65;
}
.marker-text,
.marker-symbol {
  box-sizing: border-box;
}
.marker-text {
  max-width: 180px;
  padding: 3px 9px;
  overflow: hidden;
  border: 1.5px solid var(--tone);
  border-radius: 14px;
  background: var(--surface);
  color: var(--tone);
  box-shadow: 0 1px 4px #0003;
  text-overflow: ellipsis;
}
.marker-caption {
  display: block;
  font-size: 11px;
  font-weight: 500;
}
.marker-text:empty {
  display: none;
}

.marker-academy,
.marker-building,
.marker-pin {
  justify-content: flex-end;
  transform: translate(-50%, -100%);
}
.marker-academy .marker-symbol,
.marker-building .marker-symbol {
  margin-top: -1px;
  border: solid transparent;
  border-width: 7px 5px 0;
  border-top-color: var(--tone);
}
.marker-badge {
  position: absolute;
  top: -3px;
  right: -8px;
  box-sizing: border-box;
  min-width: 20px;
  padding: 0 4px;
  border: 1px solid var(--surface);
  border-radius: 10px;
  background: var(--tone);
  color: var(--onPrimary);
  font-size: 11px;
}
.marker.is-selected {
  --tone: var(--text);
}
.marker-cluster .marker-text,
.marker.is-selected .marker-text {
  background: var(--tone);
  color: var(--onPrimary);
}

.marker-cluster .marker-text {
  --diameter: calc(26px + var(--digitCount) * 6px);
  display: grid;
  place-content: center;
  min-width: var(--diameter);
  min-height: var(--diameter);
  padding: 3px 7px;
  border: 2px solid var(--surface);
  border-radius: 32px;
  line-height: 15px;
}

.marker-cluster .marker-caption {
  width: max-content;
  max-width: 64px;
  font-size: 10px;
  line-height: 12px;
  white-space: normal;
  word-break: keep-all;
}

/* A dong's bubble is dashed and has no tip, because it points at no building. */
.marker-dong {
  --tone: var(--secondaryText);
}
.marker-dong .marker-text {
  padding: 6px 12px;
  border-style: dashed;
  border-radius: 24px;
  background: var(--secondarySoft);
  font-size: 12px;
  line-height: 15px;
}

.marker-pin .marker-symbol {
  width: 28px;
  height: 28px;
  margin: 4px 0 6px;
  border: 2px solid var(--surface);
  border-radius: 50% 50% 0;
  background: radial-gradient(circle, var(--surface) 4px, var(--tone) 5px);
  box-shadow: 1px 1px 4px #0004;
  transform: rotate(45deg);
}

.marker-person .marker-text {
  position: absolute;
  bottom: 38px;
}
.marker-device {
  --tone: var(--accent);
  pointer-events: none;
}
.marker-person .marker-symbol,
.marker-device .marker-symbol {
  width: 22px;
  height: 22px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: var(--tone);
  box-shadow: 0 1px 5px #0006;
}
