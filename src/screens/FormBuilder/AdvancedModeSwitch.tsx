import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, SwitchRow, useDialogs } from '@/components/base';
import { useSettings, useUpdateSetting } from '@/hooks/useSettings';

export function AdvancedModeSwitch(): ReactElement {
  const { t } = useTranslation('forms');
  const { showSaveFailure } = useDialogs();
  const { isAdvancedFormMode } = useSettings();
  const updateSetting = useUpdateSetting();

  return (
    <ListGroup>
      <SwitchRow
        icon="tune-variant"
        title={t('builder.advanced')}
        subtitle={t('builder.advancedHint')}
        value={isAdvancedFormMode}
        onValueChange={(value) =>
          updateSetting.mutate({ isAdvancedFormMode: value }, { onError: showSaveFailure })
        }
      />
    </ListGroup>
  );
}
