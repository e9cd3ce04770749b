import { hash } from 'node:crypto';

import { openDraft } from '@/services/drafts/openDraft';
import { signIn } from '@/services/signIn';

import { FAKE_ACCOUNTS } from '../../../test/fakes/server';
import { setUpSyncEnvironment, type SyncPhone } from '../../../test/support/syncPhones';
import {
  createVersion7Device,
  VERSION_7_MIGRATIONS,
  VERSION_7_ROWS_SQL,
} from '../../../test/support/version7Device';
import { readFormFields } from '../form/formFields';
import { readRemeasurementDrafts } from '../monitoring/remeasurementDrafts';
import { readPhotos } from '../photos';
import { readProjects } from '../projects';
import { readRegistration } from '../registrations/readRegistrations';
import { countSavedRegistrations } from '../registrations/registrationChunks';
import { readSettings } from '../settings';
import { searchSpecies } from '../species/speciesSearch';
import { readUserSpecies } from '../species/userSpecies';
import { readUploadQueue } from '../sync/uploadQueue';

const environment = setUpSyncEnvironment();

it('leaves the released migrations unchanged', () => {
  expect(hash('md5', VERSION_7_MIGRATIONS.join())).toBe('3d5b8e5744a1cb6face3ae8104c01d14');
});

describe('a database of version 7 in the current app', () => {
  let phone: SyncPhone;

  beforeEach(async () => {
    phone = await environment.launchApp(await createVersion7Device());
  });

  it('keeps the settings', async () => {
    expect(await readSettings(phone.database)).toMatchObject({
      units: 'imperial',
      wifiOnly: true,
      language: 'fr',
    });
  });

  it('keeps the projects with their sites', async () => {
    expect(await readProjects(phone.database)).toMatchObject([
      { name: 'Kijabe Escarpment', sites: [{ name: 'North ridge' }] },
    ]);
  });

  it('keeps an uploaded area with its history, photo and answers', async () => {
    expect(await readRegistration(phone.database, 'uploaded')).toMatchObject({
      platformId: 'RM-7K4Q2M',
      polygon: { length: 4 },
      plantedSpecies: [{ species: { alias: 'Muiri' }, treeCount: 1200 }],
      plantLocations: [
        {
          tag: 'A-1',
          measurements: [
            { heightM: 0.42, photos: [{ remoteKey: 'remote-photo' }] },
            { heightM: 0.9, status: 'uploaded' },
            { deathCause: 'drought', status: 'error' },
          ],
        },
      ],
      fieldValues: [
        { value: 'clay', isPrivate: false },
        { value: 'Nursery A', isPrivate: true },
      ],
    });
  });

  it('keeps a keepLocal tree with its typed species and photo', async () => {
    expect(await readRegistration(phone.database, 'local')).toMatchObject({
      keepLocal: true,
      plantLocations: [
        {
          species: { speciesName: 'Red cedar' },
          measurements: [{ photos: [{ fileName: 'local-photo.jpg' }] }],
        },
      ],
    });
  });

  it('keeps the running totals', async () => {
    expect(await countSavedRegistrations(phone.database)).toBe(3);
  });

  it('resumes a draft at its step, as typed and with its photo', async () => {
    const { draft } = await openDraft(phone, { registrationId: 'draft' });

    expect(draft).toMatchObject({
      step: 'tree',
      singleTree: { point: [36.81, -1.31], heightText: '1,2', tag: 'C-1' },
      answers: { soil: 'sand' },
    });
    expect(await readPhotos(phone.database, draft.singleTree.measurementId)).toHaveLength(1);
  });

  it('resumes a remeasurement draft', async () => {
    expect(await readRemeasurementDrafts(phone.database, 'uploaded')).toMatchObject({
      'uploaded-tree': { id: 'third-visit', input: { heightText: '1,3' } },
    });
  });

  it('keeps the form', async () => {
    expect(await readFormFields(phone.database)).toMatchObject([
      { key: 'soil', options: ['clay', 'sand'], required: true, isPublic: true },
      { key: 'nursery', staticValue: 'Nursery A', isPublic: false },
    ]);
  });

  it("keeps the user's species", async () => {
    expect(await readUserSpecies(phone.database)).toMatchObject([
      { alias: 'Muiri', scientificName: 'Prunus africana' },
      { speciesName: 'Red cedar', photo: { fileName: 'species-photo.jpg' } },
    ]);
  });

  it('searches the cached catalogue', async () => {
    expect(await searchSpecies(phone.database, 'afr')).toHaveLength(1);
  });

  it('keeps the upload queue with its attempts', async () => {
    expect(await readUploadQueue(phone.database)).toMatchObject([
      { id: 'sent', attemptCount: 0 },
      { id: 'second-visit', attemptCount: 1, errorCode: 'timeout' },
    ]);
  });

  it('resends the stored payload of an interrupted upload', async () => {
    const [, storedPayload = ''] = /sent_payload = json\('(.*?)'\)/s.exec(VERSION_7_ROWS_SQL) ?? [];
    await signIn(phone, FAKE_ACCOUNTS.planter);

    await phone.sync.uploadNow();

    const { registrations } = environment.server.state;
    expect(registrations.get('sent')?.upload).toEqual(JSON.parse(storedPayload));
  });

  it("shows another account's kept registration only to that account", async () => {
    expect(await readRegistration(phone.database, 'kept')).toBeNull();

    await signIn(phone, FAKE_ACCOUNTS.colleague);

    expect(await readRegistration(phone.database, 'kept')).toMatchObject({ status: 'pending' });
  });
});
