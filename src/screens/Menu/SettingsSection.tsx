import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Section, SwitchRow, useDialogs } from '@/components/base';
import { LANGUAGES, type Language, type Settings } from '@/domain/settings';
import { UNIT_SYSTEMS } from '@/domain/units';
import { useSettings, useUpdateSetting } from '@/hooks/useSettings';

import { OptionRow } from './OptionRow';

/** Not translated, so that users find their language whichever one is showing. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
};

export function SettingsSection(): ReactElement {
  const { t } = useTranslation('menu');
  const { showSaveFailure } = useDialogs();
  const settings = useSettings();
  const updateSetting = useUpdateSetting();
  const saveSettings = (changes: Partial<Settings>) =>
    updateSetting.mutate(changes, { onError: showSaveFailure });

  return (
    <Section title={t('sections.settings')}>
      <ListGroup>
        <OptionRow
          icon="ruler"
          title={t('units.title')}
          options={UNIT_SYSTEMS.map((units) => ({
            value: units,
            label: t(`units.${units}.label`),
            description: t(`units.${units}.description`),
          }))}
          value={settings.units}
          onChange={(units) => saveSettings({ units })}
        />
        <OptionRow
          icon="translate"
          title={t('language.title')}
          options={[
            { value: null, label: t('language.system') },
            ...LANGUAGES.map((language) => ({
              value: language,
              label: LANGUAGE_NAMES[language],
              description: language === 'en' ? undefined : t('language.machineTranslated'),
            })),
          ]}
          value={settings.language}
          onChange={(language) => saveSettings({ language })}
        />
        <SwitchRow
          icon="wifi"
          title={t('wifiOnly.title')}
          subtitle={t('wifiOnly.subtitle')}
          value={settings.wifiOnly}
          onValueChange={(wifiOnly) => saveSettings({ wifiOnly })}
        />
      </ListGroup>
    </Section>
  );
}
