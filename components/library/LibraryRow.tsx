import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { areaFigures } from '@/components/polygon/areaFigures';
import { ACTIVITY_GLYPHS, Icon, type IconName, MARKER_GLYPHS } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Units } from '@/config/choices';
import { decimalText } from '@/core/coordinates/positionText';
import { dateOf } from '@/core/library/arrange';
import { LINE_COLORS } from '@/hooks/useSavedShapes';
import { openScreen } from '@/services/navigation';
import { showMarker } from '@/services/places/PlaceService';
import { inkOn } from '@/style/inkOn';
import { colors, space } from '@/style/theme';
import type { SummaryOf } from '@/types/library';
import type { RecordKind } from '@/types/records';
import { dateText, distanceText, heightText } from '@/utils/display';

const BADGE_PX = 40;

interface RowLook {
  icon: IconName;
  color: string;
  facts: (string | false)[];
  open: () => void;
}

function lookOf(item: SummaryOf<RecordKind>, units: Units): RowLook {
  const { id } = item;
  if ('icon' in item) {
    return {
      icon: MARKER_GLYPHS[item.icon],
      color: item.color,
      facts: [decimalText(item), item.ele != null && heightText(item.ele, units)],
      open: () => showMarker(id),
    };
  }
  const date = dateText(dateOf(item));
  if ('areaM2' in item) {
    return {
      icon: 'pentagon',
      color: item.color,
      facts: [areaFigures(item.areaM2, item.perimeterM, units)[0]!.value, date],
      open: () => openScreen('PolygonEditor', { id }),
    };
  }
  const kind = 'source' in item ? 'route' : 'track';
  return {
    icon: ACTIVITY_GLYPHS[item.activity],
    color: LINE_COLORS[kind],
    facts: [
      distanceText(item.distanceM, units),
      item.ascentM > 0 && `↑ ${heightText(item.ascentM, units)}`,
      date,
    ],
    open: () => openScreen('LineDetail', { kind, id }),
  };
}

interface LibraryRowProps {
  item: SummaryOf<RecordKind>;
  units: Units;
}

export const LibraryRow = memo(function LibraryRow({ item, units }: LibraryRowProps) {
  const { icon, color, facts, open } = lookOf(item, units);
  return (
    <View style={styles.row}>
      <ListRow
        title={item.name}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={open}
        leading={
          <View style={[styles.badge, { backgroundColor: color }]}>
            <Icon name={icon} color={inkOn(color)} />
          </View>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    backgroundColor: colors.white,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  badge: {
    width: BADGE_PX,
    height: BADGE_PX,
    borderRadius: BADGE_PX / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
