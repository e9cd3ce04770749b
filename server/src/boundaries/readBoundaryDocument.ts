import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Element } from '@xmldom/xmldom';
import yauzl from 'yauzl';

import { OperatorError } from '../errors.ts';

const MAX_FILE_SIZE_MB = 20;
const MAX_QUOTED_LENGTH = 60;
const ZIP_SIGNATURE = 'PK';

/** Reads a GeoJSON, KML or KMZ file as unvalidated GeoJSON. The content decides the format. */
export async function readBoundaryDocument(filePath: string): Promise<unknown> {
  const texts = (await readContents(filePath)).map((bytes) => decodeText(bytes).trim());
  const [firstText = ''] = texts;
  if (firstText === '') throw new OperatorError('The file is empty.');
  if (!firstText.startsWith('<')) return parseJson(firstText);
  return { type: 'FeatureCollection', features: texts.flatMap(parseKmlFeatures) };
}

async function readContents(filePath: string): Promise<Buffer[]> {
  try {
    assertSizeLimit((await stat(filePath)).size);
    const bytes = await readFile(filePath);
    const isArchive = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
    return isArchive ? await extractKmlFiles(bytes) : [bytes];
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The file cannot be read: ${(error as Error).message}`);
  }
}

function assertSizeLimit(byteCount: number): void {
  if (byteCount > MAX_FILE_SIZE_MB * 1024 * 1024) {
    throw new OperatorError(
      `The file exceeds the limit of ${MAX_FILE_SIZE_MB} MB. Simplify its polygons or split it.`,
    );
  }
}

/** GDAL and QGIS write one file for each layer, beside a doc.kml that only links to them. */
async function extractKmlFiles(archiveBytes: Buffer): Promise<Buffer[]> {
  const archive = await yauzl.fromBufferPromise(archiveBytes);
  const contents: Buffer[] = [];
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.kml$/i.test(entry.fileName) || entry.fileName.startsWith('__MACOSX/')) continue;
    byteCount += entry.uncompressedSize;
    assertSizeLimit(byteCount);
    contents.push(await buffer(await archive.openReadStreamPromise(entry)));
  }
  if (contents.length > 0) return contents;
  throw new OperatorError(
    'The archive holds no .kml file. Export a shapefile as GeoJSON or KML first.',
  );
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError('The file is not UTF-8 text. Save it as GeoJSON or KML in UTF-8.');
  }
}

function isKmlPosition(text: string): boolean {
  const numbers = text.split(',').map((part) => Number(part || NaN));
  return [2, 3].includes(numbers.length) && numbers.every(Number.isFinite);
}

/** togeojson drops what it cannot read, which would change the polygon's shape without a message. */
function normalizePositions(element: Element): void {
  // Google Earth accepts spaces around the commas of a position.
  const text = (element.textContent ?? '').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  const invalidText = text.split(' ').find((position) => position && !isKmlPosition(position));
  if (invalidText) {
    throw new Error(
      `"${invalidText.slice(0, MAX_QUOTED_LENGTH)}" in the coordinates on line ${element.lineNumber} ` +
        'is not longitude,latitude[,altitude].',
    );
  }
  element.textContent = text;
}

function parseKmlFeatures(text: string): unknown[] {
  try {
    const parser = new DOMParser({ onError: onErrorStopParsing });
    const document = parser.parseFromString(text, 'text/xml');
    for (const ring of document.getElementsByTagName('LinearRing')) {
      for (const element of ring.getElementsByTagName('coordinates')) normalizePositions(element);
    }
    // togeojson marks image overlays and network links, and returns their extents as polygons.
    return kml(document).features.filter((feature) => !feature.properties?.['@geometry-type']);
  } catch (error) {
    throw new OperatorError(`The file is not valid KML: ${(error as Error).message}`);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not valid GeoJSON: ${(error as Error).message}`);
  }
}
