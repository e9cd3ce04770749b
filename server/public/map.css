.map-card {
  display: flex;
  flex-direction: column;
  padding: 0;
  overflow: hidden;
}

.map-card .map {
  flex: auto;
  height: clamp(320px, 42vw, 460px);
  background:
    linear-gradient(var(--map-grid) 1px, transparent 1px) center / 56px 56px,
    linear-gradient(90deg, var(--map-grid) 1px, transparent 1px) center / 56px 56px,
    var(--map);
  font: inherit;
}

.map-card .map.has-countries {
  background: var(--map-water);
}

/* The card clips an outline that lies outside the map. */
.map:focus-visible {
  outline-offset: -3px;
}

.map[aria-busy='true']::before {
  content: 'Loading the map…';
  display: grid;
  place-items: center;
  height: 100%;
  color: var(--muted);
}

.map-legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  padding: 12px 16px;
}

.map-legend li {
  display: flex;
  gap: 6px;
  align-items: center;
}

.map-status:not(:empty) {
  padding: 12px 16px;
  background: var(--error-tint);
  color: var(--error);
}

.shape-country {
  fill: var(--map-land);
  fill-opacity: 1;
  stroke: var(--map-border);
  stroke-width: 1;
}

.map .shape-country {
  outline: none;
  cursor: inherit;
}

.shape-boundary {
  fill: var(--card);
  fill-opacity: 0.4;
  stroke: var(--heading);
  stroke-width: 1.5;
  stroke-dasharray: 6 4;
}

.shape-area {
  fill: var(--primary);
  fill-opacity: 0.3;
  stroke: var(--primary);
  stroke-width: 2;
}

.shape-tree,
.shape-dead {
  fill: var(--primary);
  fill-opacity: 1;
  stroke: var(--card);
  stroke-width: 1;
}

.shape-dead {
  fill: var(--card);
  stroke: var(--error);
  stroke-width: 3;
}

.shape-cluster {
  fill: var(--heading);
}

.map .area-marker {
  border: 2px solid var(--primary);
  border-radius: 3px;
  background: color-mix(in srgb, var(--primary) 30%, var(--map));
}

.map .cluster {
  display: grid;
  place-items: center;
  border-radius: 50%;
  background: var(--heading);
  box-shadow: 0 0 0 5px color-mix(in srgb, var(--primary) 30%, transparent);
  color: var(--card);
  font-size: 0.75rem;
  font-weight: 600;
}

.map.leaflet-container .leaflet-bar {
  border: 0;
  box-shadow: none;
}

.map.leaflet-container .leaflet-control-zoom.leaflet-bar :is(a, button) {
  display: block;
  width: 48px;
  height: 48px;
  margin-bottom: 8px;
  border: 1px solid var(--input-border);
  border-radius: 50%;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--heading);
  font: 24px/46px var(--font-body);
  cursor: pointer;
}

.map-reset::before {
  content: '';
  display: block;
  height: 100%;
  background: currentColor;
  mask: url('reset.svg') center / 20px no-repeat;
}

.map .leaflet-control-scale-line {
  margin: 0 0 7px 11px;
  border-color: var(--muted);
  background: var(--map);
  color: var(--muted);
  font-size: 0.75rem;
  text-shadow: none;
}

.map .leaflet-popup-content-wrapper,
.map .leaflet-popup-tip {
  background: var(--card);
  color: var(--text);
}

.map.leaflet-container .leaflet-popup a {
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}

.map .leaflet-tooltip {
  border: 0;
  background: none;
  box-shadow: none;
  color: var(--heading);
  font-size: 0.8125rem;
  font-weight: 600;
  paint-order: stroke;
  -webkit-text-stroke: 4px var(--map);
}

.map .leaflet-tooltip::before {
  display: none;
}
