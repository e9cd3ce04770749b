import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonPair } from './ButtonPair';
import { OutlineProblemBanner } from './OutlineProblemBanner';
import { OutlineStats } from './OutlineStats';
import type { OutlineEditor } from './useOutlineEditor';

interface OutlinePanelProps {
  editor: OutlineEditor;
  onSite: boolean;
  /** The control that adds a vertex, shown while the outline is open. */
  children: ReactNode;
  onSave: () => void;
}

export function OutlinePanel({
  editor,
  onSite,
  children,
  onSave,
}: OutlinePanelProps): ReactElement {
  const { t } = useTranslation(['polygon', 'common']);
  const { vertices, isClosed, problem, dispatch } = editor;

  return (
    <>
      {problem ? <OutlineProblemBanner problem={problem} /> : <OutlineStats vertices={vertices} />}
      {!isClosed && children}
      <ButtonPair
        left={{
          variant: 'secondary',
          label: t(isClosed ? 'reopen' : 'close'),
          onPress: () => dispatch({ type: isClosed ? 'reopen' : 'close' }),
        }}
        right={{
          variant: onSite && !isClosed ? 'secondary' : 'primary',
          label: t('common:actions.save'),
          onPress: onSave,
        }}
      />
    </>
  );
}
