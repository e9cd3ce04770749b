import sumBy from 'lodash/sumBy';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, Section } from '@/components/base';
import type { ProgressGroup } from '@/domain/monitoring/progressReport';

import { BreakdownRow } from './BreakdownRow';

interface BreakdownProps {
  title: string;
  groups: ProgressGroup[];
  renderName: (group: ProgressGroup) => ReactNode;
}

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_PAGE = 20;

export function Breakdown({ title, groups, renderName }: BreakdownProps): ReactElement {
  const { t } = useTranslation('report');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const totalCount = sumBy(groups, 'plantedCount');

  return (
    <Section title={title}>
      <ListGroup>
        {groups.slice(0, rowCount).map((group, index) => (
          <BreakdownRow
            key={index}
            name={renderName(group)}
            totals={group}
            share={group.plantedCount / totalCount || 0}
          />
        ))}
      </ListGroup>
      {groups.length > rowCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Section>
  );
}
