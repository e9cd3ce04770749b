/* global L */

const element = document.querySelector('.map');
const statusElement = document.querySelector('.map-status');
const { overviewUrl, shapesUrl } = element.dataset;

const MIN_LABELLED_WIDTH = 60;
const MIN_WIDTH_PER_CHARACTER = 4;
const CLUSTER_SIZE = 44;

let bounds;
let shapesRequest;

const map = L.map(element, {
  attributionControl: false,
  zoomControl: false,
  scrollWheelZoom: false,
  zoomSnap: 0.25,
  minZoom: 1,
  maxZoom: 22,
});
L.control.zoom({ position: 'bottomright' }).addTo(map);
L.control.scale({ imperial: false }).addTo(map);
map.createPane('boundaries').style.zIndex = '350';
const plantingLayer = L.layerGroup().addTo(map);

/** Leaflet renders a string as HTML, so user text must be passed as an element. */
function createTextElement(tagName, text, attributes) {
  return Object.assign(document.createElement(tagName), { textContent: text }, attributes);
}

/** Shifts the longitude by whole turns, so shapes on both sides of the antimeridian stay together. */
function convertToLatLng([longitude, latitude]) {
  const turnCount = Math.round(((bounds.west + bounds.east) / 2 - longitude) / 360);
  return L.latLng(latitude, longitude + turnCount * 360);
}

function createCluster(shape) {
  const center = convertToLatLng(shape.point);
  const html = createTextElement('span', shape.countLabel);
  const icon = L.divIcon({ className: 'cluster', html, iconSize: CLUSTER_SIZE });
  return L.marker(center, { icon, title: shape.label }).on('click', () =>
    map.setView(center, map.getZoom() + 2),
  );
}

function createLayer(shape) {
  if (shape.kind === 'cluster') return createCluster(shape);
  const className = `shape-${shape.kind}`;
  const layer =
    shape.kind === 'area'
      ? L.polygon(shape.ring.map(convertToLatLng), { className })
      : L.circleMarker(convertToLatLng(shape.point), { className, radius: 6 });
  return shape.href
    ? layer.bindPopup(createTextElement('a', shape.label, { href: shape.href }), { autoPan: false })
    : layer;
}

function drawShapes(visibleShapes) {
  plantingLayer.clearLayers();
  for (const shape of visibleShapes) plantingLayer.addLayer(createLayer(shape));
}

/** The name shows while the boundary is wide enough for it, and otherwise on hover. */
function addBoundaryLabel(layer, name) {
  const box = layer.getBounds();
  const content = createTextElement('span', name);
  const anchor = [box.getNorth(), box.getCenter().lng];
  const label = L.tooltip(anchor, { content, permanent: true, direction: 'top', offset: [0, 8] });

  function updateLabel() {
    const width = map.project(box.getNorthEast()).x - map.project(box.getNorthWest()).x;
    const minWidth = Math.max(MIN_LABELLED_WIDTH, name.length * MIN_WIDTH_PER_CHARACTER);
    if (width >= minWidth) label.addTo(map);
    else label.remove();
  }
  layer.on({ mouseover: () => label.addTo(map), mouseout: updateLabel });
  map.on('zoomend', updateLabel);
  updateLabel();
}

function drawBoundaries(boundaries) {
  for (const { name, boundary } of boundaries) {
    const layer = L.geoJSON(boundary, {
      pane: 'boundaries',
      className: 'shape-boundary',
      coordsToLatLng: convertToLatLng,
    }).addTo(map);
    if (name !== null) addBoundaryLabel(layer, name);
  }
}

async function loadAndDraw(url, draw, signal) {
  try {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    draw(await response.json());
    statusElement.textContent = '';
  } catch {
    if (signal?.aborted) return;
    statusElement.textContent = 'Part of the map did not load. Check your connection and reload.';
  }
}

function loadVisibleShapes() {
  shapesRequest?.abort();
  shapesRequest = new AbortController();
  const url = new URL(shapesUrl, location.href);
  url.searchParams.set('bbox', map.getBounds().toBBoxString());
  void loadAndDraw(url, drawShapes, shapesRequest.signal);
}

function fitToBounds() {
  const corners = [
    [bounds.south, bounds.west],
    [bounds.north, bounds.east],
  ];
  map.invalidateSize({ animate: false });
  map.fitBounds(corners, { padding: [28, 28], maxZoom: 20, animate: false });
}

function drawOverview(overview) {
  bounds = overview.bounds;
  if (!bounds) return;
  if (!overview.shapes) map.on('moveend', loadVisibleShapes);
  fitToBounds();
  drawBoundaries(overview.boundaries);
  drawShapes(overview.shapes ?? []);
  // Unlike `beforeprint`, this fires once the print layout has resized the element.
  matchMedia('print').addEventListener('change', fitToBounds);
}

void loadAndDraw(overviewUrl, drawOverview);
