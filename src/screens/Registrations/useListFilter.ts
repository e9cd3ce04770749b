import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { EMPTY_FILTER, type RegistrationFilter } from '@/domain/registrationFilter';
import { useProjects } from '@/hooks/useProjects';
import { useToday } from '@/hooks/useToday';

interface ListFilter {
  filter: RegistrationFilter;
  isFiltered: boolean;
  changeFilter: (changes: Partial<RegistrationFilter>) => void;
}

export function useListFilter(): ListFilter {
  const [chosenFilter, setChosenFilter] = useState(EMPTY_FILTER);
  // The chosen project can leave the phone, as at sign-out.
  const hasProject = useProjects().some(({ id }) => id === chosenFilter.projectId);
  const today = useToday();
  const filter = {
    ...chosenFilter,
    projectId: hasProject ? chosenFilter.projectId : null,
    // The filter can stay on for days.
    visitDueBy: chosenFilter.visitDueBy && today,
  };

  return {
    filter,
    isFiltered: !isEqual(filter, EMPTY_FILTER),
    changeFilter: (changes) => setChosenFilter((current) => ({ ...current, ...changes })),
  };
}
