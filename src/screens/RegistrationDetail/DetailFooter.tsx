import isEmpty from 'lodash/isEmpty';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, Row } from '@/components/base';
import { ACTION_ICONS } from '@/components/registration/icons';
import { isRemeasuredInVisit } from '@/domain/monitoring/visit';
import type { Registration } from '@/domain/registration';
import { listRegistrationActions, type RegistrationAction } from '@/domain/registrationActions';
import { useStoredVisit } from '@/hooks/useRemeasurements';
import { useToday } from '@/hooks/useToday';
import { createStyles } from '@/styles';

/** In order of importance. */
const FOOTER_ACTIONS = ['continueDraft', 'fix', 'upload', 'remeasure', 'editPolygon'] as const;
type FooterAction = (typeof FOOTER_ACTIONS)[number];

/** At the default text size. Two buttons would be stacked below it, and hide the content. */
const MIN_TWO_BUTTON_WIDTH = 360;

/** The primary action comes first. The action menu offers all of them. */
export function listFooterActions(registration: Registration): FooterAction[] {
  if (registration.status === 'corrupt') return ['fix'];
  const availableActions = listRegistrationActions(registration, null);
  // A queued registration has its upload action in the upload notice.
  const isQueued = registration.status !== 'local';
  return FOOTER_ACTIONS.filter(
    (action) => availableActions.includes(action) && !(action === 'upload' && isQueued),
  );
}

interface DetailFooterProps {
  registration: Registration;
  actions: FooterAction[];
  onAction: (action: RegistrationAction) => void;
}

export function DetailFooter({ registration, actions, onAction }: DetailFooterProps): ReactElement {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const primaryAction = actions[0];
  const secondaryAction = width / fontScale >= MIN_TWO_BUTTON_WIDTH ? actions[1] : undefined;
  const trees = registration.plantLocations;
  const { drafts, previousVisitEnd = null } = useStoredVisit(registration.id).data ?? {};
  const period = { visitDate: today, previousVisitEnd };
  const doneCount = trees.filter((tree) => isRemeasuredInVisit(tree, period)).length;
  const isVisitOpen = !isEmpty(drafts) || (doneCount > 0 && doneCount < trees.length);
  const getLabel = (action: FooterAction) =>
    t(`actions.${action === 'remeasure' && isVisitOpen ? 'continueVisit' : action}`);

  return (
    <Row wrap>
      {secondaryAction && (
        <Button
          variant="secondary"
          label={getLabel(secondaryAction)}
          onPress={() => onAction(secondaryAction)}
          style={styles.secondary}
        />
      )}
      {primaryAction && (
        <Button
          icon={secondaryAction ? undefined : ACTION_ICONS[primaryAction]}
          label={getLabel(primaryAction)}
          onPress={() => onAction(primaryAction)}
          style={styles.primary}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 3, flexShrink: 1 },
}));
