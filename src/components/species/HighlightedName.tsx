import type { ReactElement } from 'react';

import { Text } from '@/components/base';
import { segmentByMatch } from '@/domain/species/speciesQuery';

interface HighlightedNameProps {
  name: string;
  query: string;
  italic?: boolean;
}

/** Colors the word starts that `query` matches. It takes the style of a surrounding `Text`. */
export function HighlightedName({ name, query, italic }: HighlightedNameProps): ReactElement {
  return (
    <Text italic={italic}>
      {segmentByMatch(name, query).map(({ text, isMatched }, index) =>
        isMatched ? (
          <Text key={index} tone="success">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
