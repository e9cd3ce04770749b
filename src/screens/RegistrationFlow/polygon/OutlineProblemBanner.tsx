import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SQUARE_METERS_PER_HECTARE } from '@common/geometry.ts';

import { Banner } from '@/components/base';
import type { OutlineProblem } from '@/domain/outline/outline';
import { useFormatters } from '@/hooks/useFormatters';

const MAX_NAMED_TREE_COUNT = 5;

export function OutlineProblemBanner({ problem }: { problem: OutlineProblem }): ReactElement {
  const { t } = useTranslation('polygon');
  const { formatArea, formatCount } = useFormatters();

  function getTexts(): { title: string; message: string } {
    switch (problem.code) {
      case 'too_many_vertices':
        return {
          title: t('problems.tooMany.title', { limit: formatCount(problem.maxVertexCount) }),
          message: t('problems.tooMany.message'),
        };
      case 'area_too_large':
        return {
          title: t('problems.tooLarge.title'),
          message: t('problems.tooLarge.message', {
            area: formatArea(problem.areaM2),
            limit: formatArea(problem.maxAreaHectares * SQUARE_METERS_PER_HECTARE),
          }),
        };
      case 'trees_outside': {
        const count = problem.trees.length;
        const labels = problem.trees.slice(0, MAX_NAMED_TREE_COUNT).map((tree) => tree.label);
        const names = [...labels, ...(count > labels.length ? ['…'] : [])].join(', ');
        return {
          title: t('problems.treesOutside.title', { count }),
          message: t('problems.treesOutside.message', { count, names }),
        };
      }
      case 'invalid_vertex':
        return {
          title: t('problems.invalid.title', { number: problem.vertexIndex + 1 }),
          message: t('problems.invalid.message'),
        };
      default:
        return {
          title: t(`problems.${problem.code}.title`),
          message: t(`problems.${problem.code}.message`),
        };
    }
  }

  return <Banner tone={problem.code === 'repeated_vertex' ? 'info' : 'danger'} {...getTexts()} />;
}
