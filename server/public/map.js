/* global L, topojson, document, location, fetch, matchMedia, URL, AbortController */

const element = document.querySelector('.map');
const statusElement = document.querySelector('.map-status');
const { overviewUrl, shapesUrl, maxInitialZoom } = element.dataset;

const BOUNDARY_STYLE = { pane: 'boundaries', className: 'shape-boundary' };
// Sizes are in pixels.
const MIN_VISIBLE_SIZE = 10;
const MIN_LABELLED_SIZE = 60;
const MIN_WIDTH_PER_CHARACTER = 4;
const MIN_AREA_SIZE = 4;
const CLUSTER_SIZE = 44;
/** In degrees: about 10 m. */
const MIN_CLUSTER_SPAN = 0.0001;
const METERS_PER_DEGREE = 111_320;
/** Above this zoom, the 1:110,000,000 outlines would put coastal sites in the sea. */
const MAX_COUNTRY_ZOOM = 7;
const COUNTRIES_URL = '/assets/atlas/countries-110m.json';
/** Its ring encloses the pole, which Web Mercator cannot draw. */
const ANTARCTICA_ID = '010';

let bounds;
let drawnShapes = [];
let shapesRequest;

const map = L.map(element, {
  attributionControl: false,
  zoomControl: false,
  scrollWheelZoom: false,
  zoomSnap: 0.25,
  minZoom: 1,
  maxZoom: 22,
});
map.createPane('boundaries').style.zIndex = '350';
map.createPane('countries').style.zIndex = '300';
const countryLayer = L.layerGroup();
const plantingLayer = L.layerGroup().addTo(map);

/** Leaflet renders a string as HTML, so user text must be passed as an element. */
function createTextElement(tagName, text, attributes) {
  return Object.assign(document.createElement(tagName), { textContent: text }, attributes);
}

/** Shifts the longitude by whole turns, so shapes on both sides of the antimeridian stay together. */
function unwrapPosition([longitude, latitude], referenceLongitude) {
  const turnCount = Math.round((referenceLongitude - longitude) / 360);
  return L.latLng(latitude, longitude + turnCount * 360);
}

function convertToLatLng(position) {
  return unwrapPosition(position, (bounds.west + bounds.east) / 2);
}

function zoomToCluster({ point, spanDegrees }) {
  const center = convertToLatLng(point);
  const box = center.toBounds(2 * Math.max(spanDegrees, MIN_CLUSTER_SPAN) * METERS_PER_DEGREE);
  map.setView(center, Math.max(map.getZoom() + 1, map.getBoundsZoom(box)));
  // The zoom removes the focused marker.
  element.focus({ preventScroll: true });
}

function createCluster(shape) {
  const html = createTextElement('span', shape.countLabel);
  const icon = L.divIcon({ className: 'cluster', html, iconSize: [CLUSTER_SIZE, CLUSTER_SIZE] });
  // A pan would reload the clusters and so remove the focused one.
  const options = { icon, title: shape.label, autoPanOnFocus: false };
  return L.marker(convertToLatLng(shape.point), options).on({
    click: () => zoomToCluster(shape),
    keypress: ({ originalEvent }) => originalEvent.key === 'Enter' && zoomToCluster(shape),
  });
}

/** The longer side of a LatLngBounds at the current zoom, in pixels. */
function measureBox(box) {
  const size = map.project(box.getSouthEast()).subtract(map.project(box.getNorthWest()));
  return Math.max(size.x, size.y);
}

function bindLink(layer, { href, label }) {
  if (!href) return layer;
  return layer.bindPopup(createTextElement('a', label, { href }), { autoPan: false });
}

/** An area that is too small to see is drawn as a marker, which zooms to it. */
function createArea(shape) {
  const polygon = L.polygon(shape.ring.map(convertToLatLng), { className: 'shape-area' });
  const box = polygon.getBounds();
  if (measureBox(box) >= MIN_AREA_SIZE) return bindLink(polygon, shape);
  const icon = L.divIcon({ className: 'area-marker', iconSize: MIN_VISIBLE_SIZE });
  return L.marker(box.getCenter(), { icon, title: shape.label, keyboard: false }).on('click', () =>
    map.fitBounds(box.pad(1)),
  );
}

function createLayer(shape) {
  if (shape.kind === 'cluster') return createCluster(shape);
  if (shape.kind === 'area') return createArea(shape);
  const style = { className: `shape-${shape.kind}`, radius: 6 };
  return bindLink(L.circleMarker(convertToLatLng(shape.point), style), shape);
}

function drawShapes(shapes) {
  drawnShapes = shapes;
  plantingLayer.clearLayers();
  for (const shape of shapes) plantingLayer.addLayer(createLayer(shape));
}

function setLayerVisibility(layer, isVisible) {
  if (isVisible) layer.addTo(map);
  else layer.remove();
}

/**
 * The name shows while the boundary is large enough for it, and otherwise on hover. A boundary that
 * is too small to see gets a circle, which zooms to it.
 */
function annotateBoundary(layer, name) {
  const box = layer.getBounds();
  const content = createTextElement('span', name);
  const anchor = [box.getNorth(), box.getCenter().lng];
  const label = L.tooltip(anchor, { content, permanent: true, direction: 'top', offset: [0, 4] });
  const circle = L.circleMarker(box.getCenter(), { ...BOUNDARY_STYLE, radius: MIN_VISIBLE_SIZE });
  circle.on('click', () => map.fitBounds(box));

  function updateAnnotations() {
    const size = measureBox(box);
    const minLabelledSize = Math.max(MIN_LABELLED_SIZE, name.length * MIN_WIDTH_PER_CHARACTER);
    setLayerVisibility(label, size >= minLabelledSize);
    setLayerVisibility(circle, size < MIN_VISIBLE_SIZE);
  }
  for (const target of [layer, circle]) {
    target.on({ mouseover: () => label.addTo(map), mouseout: updateAnnotations });
  }
  map.on('zoomend', updateAnnotations);
  updateAnnotations();
}

function drawBoundaries(boundaries) {
  for (const { name, boundary } of boundaries) {
    const layer = L.geoJSON(boundary, {
      ...BOUNDARY_STYLE,
      coordsToLatLng: convertToLatLng,
    }).addTo(map);
    if (name !== null) annotateBoundary(layer, name);
  }
}

function updateCountryVisibility() {
  const isVisible = map.getZoom() <= MAX_COUNTRY_ZOOM;
  setLayerVisibility(countryLayer, isVisible);
  element.classList.toggle('has-countries', isVisible);
}

function drawCountries(topology) {
  const { features } = topojson.feature(topology, topology.objects.countries);
  for (const { id, geometry, properties } of features) {
    if (id === ANTARCTICA_ID) continue;
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const referenceLongitude = convertToLatLng(polygons[0][0][0]).lng;
    const latLngs = polygons.map((rings) =>
      rings.map((ring) => ring.map((position) => unwrapPosition(position, referenceLongitude))),
    );
    L.polygon(latLngs, { pane: 'countries', className: 'shape-country' })
      .bindTooltip(createTextElement('span', properties.name), { sticky: true, direction: 'top' })
      // The tooltip's focus listener would make every country a tab stop in Chromium.
      .on('add', ({ target }) => target.getElement().setAttribute('tabindex', '-1'))
      .addTo(countryLayer);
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
  // The wider margin keeps shapes clear of the zoom buttons.
  const margins = { paddingTopLeft: [28, 28], paddingBottomRight: [76, 28] };
  map.fitBounds(corners, { ...margins, maxZoom: Number(maxInitialZoom), animate: false });
}

function addControls() {
  L.control.scale({ imperial: false, maxWidth: 140 }).addTo(map);
  const zoomControl = L.control.zoom({ position: 'bottomright' }).addTo(map);
  // A view that is far from the plantings has no landmark to navigate back by.
  const title = 'Show the whole area';
  const button = createTextElement('button', '', {
    title,
    ariaLabel: title,
    className: 'map-reset',
  });
  L.DomEvent.disableClickPropagation(button).on(button, 'click', fitToBounds);
  zoomControl.getContainer().prepend(button);
}

function drawOverview(overview) {
  bounds = overview.bounds;
  if (!bounds) return;
  if (!overview.shapes) map.on('moveend', loadVisibleShapes);
  // The outlines load on first use, so a map that stays on its sites does not download them.
  countryLayer.once('add', () => void loadAndDraw(COUNTRIES_URL, drawCountries));
  map.on('moveend', updateCountryVisibility);
  fitToBounds();
  addControls();
  drawBoundaries(overview.boundaries);
  drawShapes(overview.shapes ?? []);
  map.on('zoomend', () => drawShapes(drawnShapes));
  // Unlike `beforeprint`, this fires once the print layout has resized the element.
  matchMedia('print').addEventListener('change', fitToBounds);
}

void loadAndDraw(overviewUrl, drawOverview).then(() => element.removeAttribute('aria-busy'));
