import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type AxiosInstance, create as createAxios, isAxiosError } from 'axios';

import type { Schemas } from '@/api/types';
import { toCalendarDate } from '@/domain/calendarDate';

import { type DemoData, createDemoData } from './createDemoData';
import { DEMO_ACCOUNTS, DEMO_ORGANIZATION } from './demoAccounts';
import { type DemoPhoto, drawTreePhoto } from './drawTreePhoto';

type RunAdmin = (args: string[], stdin?: string) => Promise<string>;
type Sharp = (image: Buffer) => { jpeg(): { toBuffer(): Promise<Uint8Array<ArrayBuffer>> } };

/** The app has no image encoder that runs in Node, so this uses the server's. */
const sharp: Sharp = createRequire(path.join(__dirname, '../../server/package.json'))('sharp');

const ORGANIZATION_OPTION = ['--organization', DEMO_ORGANIZATION.slug];

async function importProjects(runAdmin: RunAdmin, { projects, sites }: DemoData): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'rootmark-demo-'));
  try {
    for (const project of projects) {
      const features = [project, ...sites.filter((site) => site.projectId === project.id)].map(
        ({ name, boundary }) => ({ type: 'Feature', properties: { name }, geometry: boundary }),
      );
      const filePath = path.join(directory, `${project.id}.geojson`);
      await writeFile(filePath, JSON.stringify({ type: 'FeatureCollection', features }));
      const options = [...ORGANIZATION_OPTION, '--name', project.name, '--outline', project.name];
      await runAdmin(['project', 'import', filePath, ...options]);
    }
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Skips what an interrupted run already created. The first account is created last. */
async function createOrganization(runAdmin: RunAdmin, data: DemoData): Promise<void> {
  const { slug, name } = DEMO_ORGANIZATION;
  if (!(await runAdmin(['organization', 'list'])).includes(name)) {
    await runAdmin(['organization', 'create', slug, '--name', name]);
  }
  await importProjects(runAdmin, data);
  const userList = await runAdmin(['user', 'list']);
  for (const { email, password } of [...DEMO_ACCOUNTS].reverse()) {
    if (userList.includes(email)) continue;
    await runAdmin(['user', 'create', email, ...ORGANIZATION_OPTION, '--password-stdin'], password);
  }
}

async function signIn(http: AxiosInstance): Promise<void> {
  const { data } = await http.post<{ token: string }>('/auth/login', DEMO_ACCOUNTS[0]);
  http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
}

async function fetchStoredIds(http: AxiosInstance, cursor?: string): Promise<string[]> {
  const { data } = await http.get<Schemas['FeedPage']>('/registrations', { params: { cursor } });
  const laterIds = data.nextCursor ? await fetchStoredIds(http, data.nextCursor) : [];
  return [...data.items.map((item) => item.id), ...laterIds];
}

async function uploadPhoto(http: AxiosInstance, photo: DemoPhoto): Promise<void> {
  const jpeg = await sharp(Buffer.from(drawTreePhoto(photo)))
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append('id', photo.id);
  form.append('photo', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
  await http.post('/photos', form);
}

async function uploadRegistrations(http: AxiosInstance, demo: DemoData): Promise<void> {
  const storedIds = new Set(await fetchStoredIds(http));
  const { data } = await http.get<Pick<DemoData, 'sites'>>('/projects');

  for (const registration of demo.registrations.filter(({ id }) => !storedIds.has(id))) {
    const photoKeys = registration.plantLocations
      .flatMap((tree) => tree.measurements)
      .flatMap((measurement) => measurement.photoKeys ?? []);
    const photos = demo.photos.filter(({ id }) => photoKeys.includes(id));
    await Promise.all(photos.map((photo) => uploadPhoto(http, photo)));

    // The import assigns its own project and site IDs.
    const siteName = demo.sites.find(({ id }) => id === registration.siteId)?.name;
    const site = data.sites.find(({ name }) => name === siteName);
    const references = { projectId: site?.projectId, siteId: site?.id };
    await http.post('/registrations', { ...registration, ...references });
  }
}

/** Loads the demo organization through the admin commands and the API. A repeat adds nothing. */
export async function seedDemoOrganization(options: {
  apiBaseUrl: string;
  runAdmin: RunAdmin;
}): Promise<void> {
  const demo = createDemoData(toCalendarDate(Date.now()));
  const http = createAxios({ baseURL: options.apiBaseUrl, proxy: false });

  await signIn(http).catch(async (error: unknown) => {
    if (!isAxiosError(error) || error.status !== 401) throw error;
    await createOrganization(options.runAdmin, demo);
    await signIn(http);
  });
  await uploadRegistrations(http, demo);
  await http.post('/auth/logout');
}
