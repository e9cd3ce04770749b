import type { ApiClient } from '@/api/client';
import type { Database } from '@/database/database';
import type { Device } from '@/device/types';

/** What services and the sync engine work with. Each takes only the members it needs. */
export interface ServiceContext {
  device: Device;
  database: Database;
  api: ApiClient;
}

/** For services that send no request. */
export type StorageContext = Pick<ServiceContext, 'device' | 'database'>;
