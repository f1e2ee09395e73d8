import { createContext, type ReactNode, useContext } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { text, textGrowth } from '@/style/theme';

const Growth = createContext<number>(textGrowth.scrolling);

/** Text that follows the phone's text size, as far as its place allows. */
export function Text(props: TextProps) {
  const { fontSize = text.note.fontSize } = StyleSheet.flatten(props.style) ?? {};
  const limit = Math.min(useContext(Growth), Math.max(1, textGrowth.largestPx / fontSize));
  return <NativeText maxFontSizeMultiplier={limit} {...props} />;
}

/** Wraps what cannot be scrolled away. Its text grows less, and leaves room for the rest. */
export function Pinned({ children }: { children: ReactNode }) {
  return <Growth value={textGrowth.pinned}>{children}</Growth>;
}
