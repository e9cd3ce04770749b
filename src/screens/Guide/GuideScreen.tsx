import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Screen, ScreenHeader, Text } from '@/components/base';
import { MAX_GOOD_ACCURACY_M } from '@/domain/locationFix';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootScreenProps } from '@/navigation/types';
import { createStyles } from '@/styles';

import { BREAST_HEIGHT_M, DiameterDrawing } from './DiameterDrawing';
import { GpsDrawing } from './GpsDrawing';
import { HeightDrawing } from './HeightDrawing';
import { SamplesDrawing } from './SamplesDrawing';

const TOPICS = [
  { topic: 'height', TopicDrawing: HeightDrawing },
  { topic: 'diameter', TopicDrawing: DiameterDrawing },
  { topic: 'samples', TopicDrawing: SamplesDrawing },
  { topic: 'gps', TopicDrawing: GpsDrawing },
] as const;
const STEPS = ['step1', 'step2', 'step3'] as const;

export function GuideScreen({ navigation }: RootScreenProps<'Guide'>): ReactElement {
  const { t } = useTranslation('guide');
  const styles = useStyles();
  const { formatDistance, formatHeight } = useFormatters();
  const values = {
    breastHeight: formatHeight(BREAST_HEIGHT_M),
    accuracy: formatDistance(MAX_GOOD_ACCURACY_M),
  };

  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack} />
      }
    >
      {TOPICS.map(({ topic, TopicDrawing }) => (
        <Card key={topic}>
          <Text role="heading" variant="title">
            {t(`${topic}.title`)}
          </Text>
          <TopicDrawing label={t(`${topic}.drawing`)} />
          {STEPS.map((step, index) => (
            <View accessible key={step} style={styles.step}>
              <View style={styles.stepNumber}>
                <Text variant="captionStrong" tone="success">
                  {index + 1}
                </Text>
              </View>
              <Text style={styles.stepText}>{t(`${topic}.${step}`, values)}</Text>
            </View>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  stepNumber: {
    minWidth: spacing.xl,
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  stepText: { flex: 1 },
}));
