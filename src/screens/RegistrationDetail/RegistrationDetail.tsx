import { useMemo, type ReactElement } from 'react';

import { IntegrityProblems } from '@/components/integrity/IntegrityProblems';
import { MapDetailScreen } from '@/components/monitoring/MapDetailScreen';
import { TreeHistory } from '@/components/monitoring/TreeHistory';
import { useRegistrationTitle } from '@/components/registration/RegistrationTitle';
import { UploadNotice } from '@/components/sync/UploadNotice';
import { listTreeMarkers } from '@/domain/monitoring/visit';
import type { Registration } from '@/domain/registration';
import type { RegistrationAction } from '@/domain/registrationActions';

import { AreaOverview } from './AreaOverview';
import { DetailFooter, listFooterActions } from './DetailFooter';
import { DetailHeading } from './DetailHeading';
import { FieldValueList } from './FieldValueList';
import { NextVisitNote } from './NextVisitNote';
import { RegistrationFacts } from './RegistrationFacts';

interface RegistrationDetailProps {
  registration: Registration;
  onShowActions: () => void;
  onAction: (action: RegistrationAction) => void;
}

export function RegistrationDetail({
  registration,
  onShowActions,
  onAction,
}: RegistrationDetailProps): ReactElement {
  const getTitle = useRegistrationTitle();
  const { type, point, polygon, status, plantLocations } = registration;
  const markers = useMemo(() => listTreeMarkers(plantLocations), [plantLocations]);
  const singleTree = type === 'single' ? plantLocations[0] : undefined;
  const footerActions = listFooterActions(registration);

  return (
    <MapDetailScreen
      title={getTitle(registration)}
      map={{ point, polygon, status, trees: markers }}
      onShowActions={onShowActions}
      footer={
        footerActions.length > 0 && (
          <DetailFooter registration={registration} actions={footerActions} onAction={onAction} />
        )
      }
    >
      <DetailHeading registration={registration} />
      {status === 'corrupt' && <IntegrityProblems registration={registration} />}
      <UploadNotice registration={registration} />
      {type === 'multiple' && <AreaOverview registration={registration} />}
      {singleTree && (
        <TreeHistory tree={singleTree} registration={registration}>
          <NextVisitNote registration={registration} />
        </TreeHistory>
      )}
      <FieldValueList values={registration.fieldValues} />
      <RegistrationFacts registration={registration} singleTree={singleTree} />
    </MapDetailScreen>
  );
}
