import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListRow, Row, useActionMenu } from '@/components/base';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { StatusBadge } from '@/components/registration/StatusBadge';
import type { Measurement, Registration } from '@/domain/registration';
import { useDependencies } from '@/hooks/useDependencies';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { createStyles } from '@/styles';

import { useMeasurementActions } from './useMeasurementActions';
import { useTreeText } from './useTreeText';

interface MeasurementRowProps {
  measurement: Measurement;
  registration: Registration;
}

export function MeasurementRow({ measurement, registration }: MeasurementRowProps): ReactElement {
  const { t } = useTranslation(['detail', 'common']);
  const styles = useStyles();
  const { DatePicker } = useDependencies().device;
  const { formatDate } = useFormatters();
  const { describeMeasurement } = useTreeText();
  const { correctDate, confirmDelete } = useMeasurementActions();
  const today = useToday();
  const showActionMenu = useActionMenu();
  const [isPickingDate, setIsPickingDate] = useState(false);

  const { id, alive, status, photos, visitDate } = measurement;
  const date = formatDate(visitDate);
  const isUnsent = status !== 'initial' && status !== 'uploaded';

  function showActions(): void {
    showActionMenu(date, [
      {
        label: t('history.correctDate'),
        icon: 'calendar-edit',
        onSelect: () => setIsPickingDate(true),
      },
      {
        label: t('common:actions.delete'),
        icon: 'trash-can-outline',
        destructive: true,
        onSelect: () => void confirmDelete([id]),
      },
    ]);
  }

  return (
    <View>
      <ListRow
        icon={alive ? 'sprout' : 'leaf-off'}
        iconTone={alive ? undefined : 'danger'}
        title={describeMeasurement(measurement)}
        subtitle={status === 'initial' ? t('history.initial', { date }) : date}
        action={
          isUnsent && (
            <IconButton
              icon="dots-vertical"
              label={t('history.actions', { date })}
              onPress={showActions}
            />
          )
        }
      >
        {isUnsent && (
          <Row style={styles.status}>
            {/* A remeasurement is not queued while its registration is local. */}
            <StatusBadge status={registration.status === 'local' ? 'local' : status} />
          </Row>
        )}
      </ListRow>
      {photos.length > 0 && (
        <View style={styles.photos}>
          <PhotoStrip photos={photos} />
        </View>
      )}
      {isPickingDate && (
        <DatePicker
          value={visitDate}
          minimumDate={registration.plantDate}
          // A clock that precedes the plant date is wrong, so it sets no limit.
          maximumDate={today < registration.plantDate ? undefined : today}
          onDismiss={() => setIsPickingDate(false)}
          onSelect={(selectedDate) => {
            setIsPickingDate(false);
            void correctDate([id], selectedDate);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: { marginTop: spacing.xs },
  photos: { padding: spacing.md, paddingTop: 0 },
}));
