import { memo } from 'react';
import Svg, { Circle, G } from 'react-native-svg';
// By file, because the package's index would bundle every kind of chart.
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { loneSamples, type Profile } from '@/core/profile/profile';
import { colors, space, text } from '@/style/theme';
import type { Plot, Tick } from './plot';

interface ProfileChartProps {
  profile: Profile;
  plot: Plot;
}

const axisOf = (ticks: Tick[]) => ({
  tickValues: ticks.map(({ metres }) => metres),
  tickFormat: ticks.map(({ label }) => label),
});

export const ProfileChart = memo(function ProfileChart({ profile, plot }: ProfileChartProps) {
  const { width, height, padding, floorM } = plot;
  const x: [number, number] = [0, plot.lengthM];
  const y: [number, number] = [floorM, plot.ceilingM];
  const frame = { width, height, padding, standalone: false };
  return (
    <Svg width={width} height={height}>
      <VictoryAxis
        {...frame}
        {...axisOf(plot.heightTicks)}
        dependentAxis
        domain={y}
        style={heightAxis}
      />
      <VictoryAxis {...frame} {...axisOf(plot.distanceTicks)} domain={x} style={distanceAxis} />
      <VictoryArea
        {...frame}
        domain={{ x, y }}
        data={profile.samples.map(({ distanceM, eleM }) => ({ x: distanceM, y: eleM, y0: floorM }))}
        groupComponent={<G />}
        style={area}
      />
      {loneSamples(profile.samples).map(({ distanceM, eleM }) => (
        <Circle
          key={distanceM}
          cx={plot.xOf(distanceM)}
          cy={plot.yOf(eleM!)}
          r={2}
          fill={colors.blue}
        />
      ))}
    </Svg>
  );
});

const tickLabels = {
  fill: colors.textMuted,
  fontFamily: 'sans-serif',
  fontSize: text.caption.fontSize,
  padding: space.xs,
};
const heightAxis = { axis: { stroke: 'none' }, grid: { stroke: colors.line }, tickLabels };
const distanceAxis = {
  axis: { stroke: colors.grey },
  ticks: { stroke: colors.grey, size: 3 },
  tickLabels,
};
const area = {
  data: { fill: colors.blue, fillOpacity: 0.18, stroke: colors.blue, strokeWidth: 2 },
};
