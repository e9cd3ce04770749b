import { createFeatures } from './features.ts';
import { type CsvTable, createCsvTable } from './tables.ts';
import type {
  ExportFieldValue,
  ExportMeasurement,
  ExportRegistration,
  ExportTree,
} from './types.ts';

const INITIAL: ExportMeasurement = {
  id: 'initial',
  takenAt: '2026-04-12T09:00:00.000Z',
  visitDate: '2026-04-12',
  alive: true,
  heightM: 1.236,
  diameterCm: 1.45,
  deathCause: null,
};

const DEATH: ExportMeasurement = {
  id: 'death',
  takenAt: '2026-10-12T09:00:00.000Z',
  visitDate: '2026-10-12',
  alive: false,
  heightM: null,
  diameterCm: null,
  deathCause: 'drought',
};

function buildTree(overrides: Partial<ExportTree> = {}): ExportTree {
  return {
    id: 'tree',
    platformId: 'RM-7K4Q2M-1',
    point: [36.8, -1.3],
    accuracyM: 4,
    speciesId: 'ncbi-379279',
    speciesName: 'Prunus africana',
    tag: 'A-101',
    measurements: [INITIAL],
    ...overrides,
  };
}

function buildRegistration(overrides: Partial<ExportRegistration> = {}): ExportRegistration {
  return {
    id: 'registration',
    platformId: 'RM-7K4Q2M',
    type: 'single',
    status: 'uploaded',
    onSite: true,
    projectName: null,
    siteName: null,
    point: [36.8, -1.3],
    polygon: null,
    areaM2: null,
    treeCount: 1,
    plantDate: '2026-04-12',
    createdAt: INITIAL.takenAt,
    plantedSpecies: [],
    plantLocations: [buildTree()],
    fieldValues: [],
    ...overrides,
  };
}

function buildField(overrides: Partial<ExportFieldValue>): ExportFieldValue {
  return { key: 'soil', type: 'text', value: 'clay', isPrivate: false, ...overrides };
}

function getProperties(overrides: Partial<ExportRegistration>): unknown {
  return createFeatures(buildRegistration(overrides))[0]?.properties;
}

function getFirstRow(table: CsvTable, overrides: Partial<ExportRegistration>): unknown {
  const [row = []] = table.createRows(buildRegistration(overrides));
  return Object.fromEntries(table.header.map((column, index) => [column, row[index]]));
}

describe('createFeatures', () => {
  it('rounds sizes half-up', () => {
    expect(getProperties({})).toMatchObject({ heightM: 1.24, diameterCm: 1.5 });
  });

  it('omits a private value', () => {
    const fieldValues = [buildField({ isPrivate: true })];
    expect(JSON.stringify(getProperties({ fieldValues }))).not.toMatch(/soil|clay/);
  });

  it('keeps the built-in property when a field has the same key', () => {
    const properties = getProperties({ fieldValues: [buildField({ key: 'status' })] });
    expect(properties).toMatchObject({ status: 'uploaded', field_status: 'clay' });
  });

  it('keeps both values when two fields share a key', () => {
    const fieldValues = [buildField({}), buildField({ value: 'loam' })];
    expect(getProperties({ fieldValues })).toMatchObject({ field_soil: 'clay; loam' });
  });

  it.each([
    ['1.50', 1.5],
    ['.5', 0.5],
    ['5.', 5],
    ['+3', 3],
    ['0', 0],
    ['007', '007'],
    ['12345678901234567890', '12345678901234567890'],
  ])('writes the number answer %p as %p', (value, expectedValue) => {
    const fieldValues = [buildField({ type: 'number', value })];
    expect(getProperties({ fieldValues })).toMatchObject({ field_soil: expectedValue });
  });

  it('gives a dead tree null sizes and keeps its history', () => {
    const plantLocations = [buildTree({ measurements: [INITIAL, DEATH] })];
    expect(getProperties({ plantLocations })).toMatchObject({
      heightM: null,
      meanHeightM: null,
      heightM_1: 1.24,
      deathCause_2: 'drought',
    });
  });

  it('writes an area with unreadable geometry, then its sample trees', () => {
    const features = createFeatures(buildRegistration({ type: 'multiple', polygon: null }));
    expect(features).toMatchObject([
      { geometry: null, properties: { kind: 'planted_area' } },
      { geometry: { type: 'Point' }, properties: { registrationId: 'registration' } },
    ]);
  });
});

describe('createCsvTable', () => {
  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1'])('keeps the tag %p as text', (tag) => {
    const table = createCsvTable('measurements', []);
    const row = getFirstRow(table, { plantLocations: [buildTree({ tag })] });
    expect(row).toMatchObject({ tag: `'${tag}` });
  });

  it('writes negative numbers as numbers', () => {
    const fieldValues = [buildField({ key: 'slope', type: 'number', value: '-5' })];
    const row = getFirstRow(createCsvTable('registrations', fieldValues), { fieldValues });
    expect(row).toMatchObject({ latitude: -1.3, field_slope: -5 });
  });

  it('keeps a private value out of the public column with the same key', () => {
    const table = createCsvTable('registrations', [buildField({})]);
    const row = getFirstRow(table, { fieldValues: [buildField({ isPrivate: true })] });
    expect(row).toMatchObject({ field_soil: '' });
  });

  it('writes a private value when its field is listed', () => {
    const fieldValues = [buildField({ isPrivate: true })];
    const row = getFirstRow(createCsvTable('registrations', fieldValues), { fieldValues });
    expect(row).toMatchObject({ private_field_soil: 'clay' });
  });

  it('leaves survival blank for a registration that was never remeasured', () => {
    const row = getFirstRow(createCsvTable('registrations', []), {});
    expect(row).toMatchObject({ survivalPercent: '' });
  });
});
