import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/drawers/Drawer';
import { TerrainStrip } from '@/components/planner/TerrainStrip';
import { ElevationProfile } from '@/components/profile/ElevationProfile';
import { FigureRow } from '@/components/ui/FigureRow';
import { Text } from '@/components/ui/Text';
import { lineOf } from '@/core/geo/line';
import { dateOf } from '@/core/library/arrange';
import type { Spot } from '@/core/profile/spotAlong';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsWide } from '@/hooks/useIsWide';
import { useIsLargeText } from '@/hooks/useTextSize';
import { useUnits } from '@/hooks/useUnits';
import { colors, space, text } from '@/style/theme';
import type { LineKind, Route, Track } from '@/types/records';
import { capitalized, dateText } from '@/utils/display';
import { LineActions } from './LineActions';
import { mainFigures, otherFigures } from './lineFigures';
import { LineTools } from './LineTools';

const CHART_PX = { wide: 200, tall: 116, short: 76 };

interface LineDrawerProps {
  kind: LineKind;
  record: Route | Track;
  onScrub: (spot: Spot | null) => void;
}

export const LineDrawer = memo(function LineDrawer({ kind, record, onScrub }: LineDrawerProps) {
  const units = useUnits();
  const isWide = useIsWide();
  const isShort = useIsShort();
  // With large text the tools scroll, or the footer would leave the figures no room.
  const isLargeText = useIsLargeText();
  const tools = <LineTools kind={kind} record={record} />;
  const source = 'source' in record ? record.source : 'recorded';
  return (
    <Drawer
      title={record.name}
      subtitle={`${capitalized(record.activity)} · ${source} ${dateText(dateOf(record))}`}
      footer={
        <>
          {!isLargeText && tools}
          <LineActions kind={kind} record={record} />
        </>
      }
      more={
        <View>
          {otherFigures(record, units).map(({ label, value }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              style={styles.fact}
            >
              <Text style={text.note}>{label}</Text>
              <Text style={text.label}>{value}</Text>
            </View>
          ))}
        </View>
      }
    >
      <FigureRow figures={mainFigures(record, units)} />
      <TerrainStrip route={record} />
      {isLargeText && tools}
      <ElevationProfile
        line={lineOf(record)}
        height={CHART_PX[isWide ? 'wide' : isShort ? 'short' : 'tall']}
        onScrub={onScrub}
      />
    </Drawer>
  );
});

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
