import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Page';
import { Pinned, Text } from '@/components/ui/Text';
import { FEATURE_TITLES } from '@/core/plans/access';
import { colors, space, text } from '@/style/theme';

const PLANS = ['Free', 'Premium', 'Duo'];

/** `fromPlan` is the first of PLANS that includes it. */
const ROWS = [
  { title: 'Maps and search', fromPlan: 0 },
  { title: 'Routes, markers, polygons', fromPlan: 0 },
  { title: 'Computer to phone sync', fromPlan: 0 },
  ...Object.values(FEATURE_TITLES).map((title) => ({ title, fromPlan: 1 })),
  { title: 'A second account', fromPlan: 2 },
];

export function PlanComparison() {
  return (
    <Section title="Compare plans">
      <View>
        <Pinned>
          <View aria-hidden style={styles.row}>
            <View style={styles.name} />
            {PLANS.map((plan) => (
              <Text key={plan} style={styles.heading} maxFontSizeMultiplier={1.1}>
                {plan}
              </Text>
            ))}
          </View>
          {ROWS.map(({ title, fromPlan }) => (
            <View
              key={title}
              accessible
              role="img"
              aria-label={`${title}, in ${PLANS.slice(fromPlan).join(', ')}`}
              style={[styles.row, styles.ruled]}
            >
              <Text style={styles.name}>{title}</Text>
              {PLANS.map((plan, index) => (
                <View key={plan} style={styles.cell}>
                  {index >= fromPlan ? (
                    <Icon name="check" size={20} color={colors.greenInk} />
                  ) : (
                    <Icon name="remove" size={20} color={colors.grey} />
                  )}
                </View>
              ))}
            </View>
          ))}
        </Pinned>
      </View>
    </Section>
  );
}

const COLUMN_WIDTH = 58;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.s },
  ruled: { borderTopWidth: 1, borderTopColor: colors.fillStrong },
  name: { ...text.note, color: colors.text, flex: 1 },
  heading: { ...text.caption, fontWeight: '700', width: COLUMN_WIDTH, textAlign: 'center' },
  cell: { width: COLUMN_WIDTH, alignItems: 'center' },
});
