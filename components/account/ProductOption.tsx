import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useTextSize';
import { colors, pressed, radius, space, text } from '@/style/theme';

interface ProductOptionProps {
  title: string;
  detail: string;
  priceText: string;
  isChosen: boolean;
  isOwned: boolean;
  isDisabled: boolean;
  onChoose: () => void;
}

export function ProductOption(props: ProductOptionProps) {
  const { title, detail, priceText, isChosen, isOwned, isDisabled, onChoose } = props;
  const mark = isChosen ? 'radio-button-checked' : 'radio-button-unchecked';
  const isLargeText = useIsLargeText();
  const price = isOwned ? (
    <Text style={styles.active}>Active</Text>
  ) : (
    <View style={isLargeText ? styles.priceBeneath : styles.price}>
      <Text style={text.label}>{priceText}</Text>
      <Text style={text.caption}>a year</Text>
    </View>
  );
  return (
    <Pressable
      role="radio"
      aria-label={title}
      aria-checked={isChosen}
      accessibilityHint={`${isOwned ? 'Active' : `${priceText} a year`}. ${detail}`}
      disabled={isOwned || isDisabled}
      onPress={() => onChoose()}
      style={(state) => [
        styles.option,
        isChosen && styles.chosen,
        (isOwned || isDisabled) && styles.inert,
        state.pressed && pressed,
      ]}
    >
      {isOwned ? (
        <Icon name="check-circle" color={colors.greenInk} />
      ) : (
        <Icon
          name={isDisabled ? 'lock-outline' : mark}
          color={isChosen ? colors.blueInk : colors.grey}
        />
      )}
      <View style={styles.words}>
        <Text style={text.label}>{title}</Text>
        <Text style={text.note}>{detail}</Text>
        {isLargeText && price}
      </View>
      {!isLargeText && price}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  chosen: { borderColor: colors.blueInk, backgroundColor: colors.blueTint },
  inert: { backgroundColor: colors.fill },
  words: { flex: 1, gap: 2 },
  price: { alignItems: 'flex-end' },
  priceBeneath: { flexDirection: 'row', alignItems: 'baseline', gap: space.s },
  active: { ...text.note, fontWeight: '700', color: colors.greenInk },
});
