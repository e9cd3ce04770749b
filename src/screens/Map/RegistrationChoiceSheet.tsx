import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Row, Sheet } from '@/components/base';
import { TYPE_ICONS } from '@/components/registration/icons';
import { RegistrationTitle } from '@/components/registration/RegistrationTitle';
import { StatusBadge } from '@/components/registration/StatusBadge';
import type { Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';
import { useRegistration } from '@/hooks/useRegistration';

type OnOpen = (registration: Registration) => void;

interface RegistrationChoiceSheetProps {
  registrationIds: string[];
  onOpen: OnOpen;
  onClose: () => void;
}

/** A longer list is virtualized, and its sheet takes the full height. */
const MAX_SHORT_LIST_LENGTH = 8;

function ChoiceRow({ id, onOpen }: { id: string; onOpen: OnOpen }): ReactElement {
  const { t } = useTranslation('common');
  const { formatDate } = useFormatters();
  const { data: registration } = useRegistration(id);
  if (!registration) return <ListRow icon="sprout" iconTone="muted" title={t('loading')} />;

  const { type, plantDate, plantLocations, status, platformId } = registration;
  const tag = type === 'single' ? plantLocations[0]?.tag : null;
  return (
    <ListRow
      icon={TYPE_ICONS[type]}
      title={<RegistrationTitle registration={registration} />}
      subtitle={[tag, platformId, formatDate(plantDate)].filter(Boolean).join(' · ')}
      onPress={() => onOpen(registration)}
    >
      <Row>
        <StatusBadge status={status} />
      </Row>
    </ListRow>
  );
}

/** Lists registrations that are too close together to tap one of them. */
export function RegistrationChoiceSheet({
  registrationIds,
  onOpen,
  onClose,
}: RegistrationChoiceSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const count = registrationIds.length;
  const isShort = count <= MAX_SHORT_LIST_LENGTH;

  return (
    <Sheet visible title={t('choice.title', { count })} scrollable={isShort} onClose={onClose}>
      {isShort ? (
        <ListGroup>
          {registrationIds.map((id) => (
            <ChoiceRow key={id} id={id} onOpen={onOpen} />
          ))}
        </ListGroup>
      ) : (
        <FlashList
          data={registrationIds}
          keyExtractor={(id) => id}
          renderItem={({ item }) => <ChoiceRow id={item} onOpen={onOpen} />}
        />
      )}
    </Sheet>
  );
}
