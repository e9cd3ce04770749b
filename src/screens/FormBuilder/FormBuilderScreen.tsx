import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FORM_FIELD_COUNT } from '@common/limits.ts';

import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  SegmentedControl,
  useDialogs,
} from '@/components/base';
import { useFormFields } from '@/hooks/useFormFields';
import type { RootScreenProps } from '@/navigation/types';
import { createStyles } from '@/styles';

import { AdvancedModeSwitch } from './AdvancedModeSwitch';
import { BuilderHeader } from './BuilderHeader';
import { FieldList } from './FieldList';
import { PageHeading } from './PageHeading';
import { useBuilderRows } from './useBuilderRows';
import { useFieldSetTransfer } from './useFieldSetTransfer';

export function FormBuilderScreen({
  navigation,
  route,
}: RootScreenProps<'FormBuilder'>): ReactElement {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const { showToast } = useDialogs();
  const query = useFormFields();
  const fields = query.data ?? [];
  const tab = route.params?.tab ?? 'asked';
  const isStatic = tab === 'static';
  const { rows, pageCount, addPage, arrangeRows } = useBuilderRows(fields, isStatic);
  const transfer = useFieldSetTransfer(fields);
  const emptyKey = isStatic ? 'builder.emptyStatic' : 'builder.emptyAsked';

  function addField(): void {
    if (fields.length >= MAX_FORM_FIELD_COUNT) {
      showToast(t('builder.limit', { max: MAX_FORM_FIELD_COUNT }), 'danger');
    } else {
      navigation.navigate('FieldEditor', { page: pageCount - 1, isStatic });
    }
  }

  const listHeader = (
    <View style={[styles.header, isStatic && rows.length > 0 && styles.spaced]}>
      <SegmentedControl
        label={t('builder.title')}
        options={[
          { value: 'asked', label: t('builder.asked') },
          { value: 'static', label: t('builder.static') },
        ]}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      {rows.length === 0 && (
        <EmptyState
          icon={isStatic ? 'pin-outline' : 'form-select'}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        >
          {!isStatic && (
            <Button
              variant="secondary"
              icon="import"
              label={t('builder.import')}
              onPress={() => void transfer.importFields()}
            />
          )}
        </EmptyState>
      )}
      {rows.length > 0 && !isStatic && (
        <PageHeading
          page={0}
          onRemove={rows[0]?.kind === 'page' ? () => arrangeRows(rows.slice(1)) : undefined}
        />
      )}
    </View>
  );

  const listFooter = (
    <View style={styles.footer}>
      {!isStatic && rows.at(-1)?.kind === 'field' && (
        <Button
          variant="text"
          icon="file-plus-outline"
          label={t('builder.addPage')}
          onPress={addPage}
        />
      )}
      <AdvancedModeSwitch />
    </View>
  );

  return (
    <Screen
      scrollable={false}
      header={<BuilderHeader hasFields={fields.length > 0} transfer={transfer} />}
      footer={query.data && <Button icon="plus" label={t('builder.addField')} onPress={addField} />}
    >
      <QueryState query={query}>
        {() => (
          <FieldList
            rows={rows}
            totalFieldCount={fields.length}
            header={listHeader}
            footer={listFooter}
            onArrange={arrangeRows}
            onOpenField={(field) => navigation.navigate('FieldEditor', { fieldId: field.id })}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg },
  spaced: { marginBottom: spacing.lg },
  footer: { gap: spacing.lg },
}));
