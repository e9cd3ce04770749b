import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bounds } from '@common/types.ts';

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
import { readProjectExtent, readTotalExtent } from '@/database/mapLookups';
import { useDependencies } from '@/hooks/useDependencies';
import { useFormatters } from '@/hooks/useFormatters';
import { useProjects } from '@/hooks/useProjects';
import { createStyles } from '@/styles';

import { ALL_PLACES, getPlaceBounds, listPlaces, sumPlaceTotals, type Place } from './places';
import { useSiteTotals } from './useMapQueries';

function getPlaceIcon({ project, site }: Place): IconName {
  if (site) return 'vector-polygon';
  return project ? 'forest' : 'earth';
}

/** The top bar: the chosen project or site with its totals. It opens the list of all of them. */
export function PlacePicker({
  onShowBounds,
}: {
  onShowBounds: (bounds: Bounds) => void;
}): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { formatArea, formatCount } = useFormatters();
  const styles = useStyles();
  const { showToast } = useDialogs();
  const { database } = useDependencies();
  const places = listPlaces(useProjects());
  const totals = useSiteTotals();
  const [isOpen, setIsOpen] = useState(false);
  const [placeId, setPlaceId] = useState<string | null>(null);

  // The chosen place disappears at sign-out.
  const findPlace = (id: string | null): Place =>
    places.find((each) => each.id === id) ?? ALL_PLACES;
  const place = findPlace(placeId);

  function formatTotals(totalsPlace: Place): string {
    if (!totals) return t('common:loading');
    const { treeCount, areaM2 } = sumPlaceTotals(totalsPlace, totals);
    if (treeCount === 0) return t('places.noTrees');
    const trees = t('common:treeCount', {
      count: treeCount,
      formattedCount: formatCount(treeCount),
    });
    return areaM2 > 0 ? [trees, formatArea(areaM2)].join(' · ') : trees;
  }

  async function readBounds(target: Place): Promise<Bounds | null> {
    if (!target.project) return readTotalExtent(database);
    return getPlaceBounds(target) ?? readProjectExtent(database, target.project.id);
  }

  function selectPlace(id: string | null): void {
    setPlaceId(id);
    readBounds(findPlace(id)).then(
      (bounds) => (bounds ? onShowBounds(bounds) : showToast(t('places.nothingToShow'))),
      () => showToast(t('common:loadFailed.title'), 'danger'),
    );
  }

  const name = place.project?.name ?? t('places.all');
  const details = [place.site?.name, formatTotals(place)].filter(Boolean).join(' · ');

  return (
    <Card variant="floating" padded={false}>
      <Touchable
        aria-label={t('places.label', { name, details })}
        style={styles.bar}
        onPress={() => setIsOpen(true)}
      >
        <IconTile icon={getPlaceIcon(place)} />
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
          title={t('places.title')}
          options={places.map((each) => ({
            value: each.id,
            label: (each.site ?? each.project)?.name ?? t('places.all'),
            description: formatTotals(each),
            icon: getPlaceIcon(each),
          }))}
          value={place.id}
          onSelect={selectPlace}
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
