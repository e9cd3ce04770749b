import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Icon,
  IconTile,
  OptionSheet,
  Text,
  Touchable,
  useDialogs,
  type IconName,
} from '@/components/base';
import { createFitTarget, createSurroundingTarget } from '@/components/map/camera';
import type { CameraTarget } from '@/components/map/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useMapLookups, useSiteTotals } from '@/hooks/useMapQueries';
import { useProjects } from '@/hooks/useProjects';
import { createStyles } from '@/styles';

import {
  UNRESTRICTED_SCOPE,
  getScopeBounds,
  listScopes,
  sumScopeTotals,
  type MapScope,
} from './scopes';

function getScopeIcon({ project, site }: MapScope): IconName {
  if (site) return 'vector-polygon';
  return project ? 'forest' : 'earth';
}

/** The top bar: the chosen project or site with its totals. It opens the list of all of them. */
export function ScopePicker({
  onShowTarget,
}: {
  onShowTarget: (target: CameraTarget) => void;
}): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { formatArea } = useFormatters();
  const styles = useStyles();
  const { showToast } = useDialogs();
  const { readProjectExtent } = useMapLookups();
  const scopes = listScopes(useProjects());
  const totals = useSiteTotals();
  const [isOpen, setIsOpen] = useState(false);
  const [scopeId, setScopeId] = useState<string | null>(null);

  // The chosen scope disappears at sign-out.
  const findScope = (id: string | null): MapScope =>
    scopes.find((each) => each.id === id) ?? UNRESTRICTED_SCOPE;
  const scope = findScope(scopeId);

  function formatTotals(totalsScope: MapScope): string {
    if (!totals) return t('common:loading');
    const { treeCount, areaM2 } = sumScopeTotals(totalsScope, totals);
    if (treeCount === 0) return t('scopes.noTrees');
    const trees = t('common:treeCount', { count: treeCount });
    return areaM2 > 0 ? [trees, formatArea(areaM2)].join(' · ') : trees;
  }

  function formatOptionDescription(optionScope: MapScope): string {
    const { project, site } = optionScope;
    const totalsText = formatTotals(optionScope);
    if (!project) return totalsText;
    const kind = site ? t('scopes.site', { project: project.name }) : t('scopes.project');
    return `${kind} · ${totalsText}`;
  }

  async function readCameraTarget(chosenScope: MapScope): Promise<CameraTarget | null> {
    const boundaryBounds = getScopeBounds(chosenScope);
    if (boundaryBounds) return createSurroundingTarget(boundaryBounds, 1);
    const extent = await readProjectExtent(chosenScope.project?.id ?? null);
    return extent && createFitTarget(extent);
  }

  function selectScope(id: string | null): void {
    setScopeId(id);
    readCameraTarget(findScope(id)).then(
      (target) => (target ? onShowTarget(target) : showToast(t('scopes.nothingToShow'), 'danger')),
      () => showToast(t('common:loadFailed.title'), 'danger'),
    );
  }

  const name = scope.project?.name ?? t('scopes.all');
  const details = [scope.site?.name, formatTotals(scope)].filter(Boolean).join(' · ');

  return (
    <Card variant="floating" padded={false}>
      <Touchable
        aria-label={t('scopes.label', { name, details })}
        style={styles.bar}
        onPress={() => setIsOpen(true)}
      >
        <IconTile icon={getScopeIcon(scope)} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {details}
          </Text>
        </View>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          visible
          title={t('scopes.title')}
          options={scopes.map((each) => ({
            value: each.id,
            label: (each.site ?? each.project)?.name ?? t('scopes.all'),
            description: formatOptionDescription(each),
            icon: getScopeIcon(each),
          }))}
          value={scope.id}
          onSelect={selectScope}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
}));
