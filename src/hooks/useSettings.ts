import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { readSettings, writeSettings } from '@/database/settings';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useDatabaseQuery({ key: ['settings'], topics: ['settings'], readData: readSettings });
}

/** The navigator renders only after the settings have loaded, so screens never see the defaults. */
export function useSettings(): Settings {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

export function useUpdateSetting(): UseMutationResult<void, Error, Partial<Settings>> {
  const { database } = useDependencies();
  return useMutation({
    mutationFn: (changes) =>
      database.runTransaction(['settings'], (transaction) => writeSettings(transaction, changes)),
  });
}
