import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Screen,
  ScreenHeader,
  StepProgress,
  Text,
  useBackButton,
  useDialogs,
} from '@/components/base';
import { useUpdateSetting } from '@/hooks/useSettings';
import { createStyles } from '@/styles';

import { AreaDrawing, GrowthDrawing, OfflineDrawing } from './introductionDrawings';

const PAGES = [
  { name: 'register', PageDrawing: AreaDrawing },
  { name: 'offline', PageDrawing: OfflineDrawing },
  { name: 'monitor', PageDrawing: GrowthDrawing },
] as const;

export function IntroductionScreen(): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const styles = useStyles();
  const { showSaveFailure } = useDialogs();
  const updateSetting = useUpdateSetting();
  const [pageIndex, setPageIndex] = useState(0);
  const { name, PageDrawing } = PAGES[pageIndex] ?? PAGES[0];
  const isLastPage = pageIndex === PAGES.length - 1;

  useBackButton(pageIndex > 0, () => setPageIndex(pageIndex - 1));

  // The navigator swaps this screen for the tabs once the setting is stored.
  const finishIntroduction = () =>
    updateSetting.mutate({ hasSeenIntroduction: true }, { onError: showSaveFailure });

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            pageIndex === 0
              ? t('introduction.title')
              : t('common:stepProgress', { step: pageIndex + 1, total: PAGES.length })
          }
          onBack={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
          trailing={
            !isLastPage && (
              <Button
                variant="text"
                label={t('common:actions.skip')}
                onPress={finishIntroduction}
              />
            )
          }
        >
          <StepProgress step={pageIndex + 1} stepCount={PAGES.length} />
        </ScreenHeader>
      }
      footer={
        isLastPage ? (
          <Button label={t('introduction.start')} onPress={finishIntroduction} />
        ) : (
          <Button label={t('common:actions.next')} onPress={() => setPageIndex(pageIndex + 1)} />
        )
      }
    >
      <View style={styles.spacer} />
      <PageDrawing label={t(`introduction.${name}.drawing`)} />
      <View style={styles.texts}>
        <Text role="heading" variant="display">
          {t(`introduction.${name}.title`)}
        </Text>
        <Text tone="muted">{t(`introduction.${name}.message`)}</Text>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  spacer: { flexGrow: 1, maxHeight: '18%', marginBottom: -spacing.lg },
  texts: { gap: spacing.sm, marginTop: spacing.sm },
}));
