import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { watchKeyStrokes, type KeyStroke } from '@/platform/shortcuts';

export interface Shortcut {
  label: string;
  /** The first is the one that is shown. */
  strokes: KeyStroke[];
  run: () => void;
}

const isSame = (a: KeyStroke, b: KeyStroke) =>
  a.key === b.key && !a.withCommand === !b.withCommand && !a.withShift === !b.withShift;

/** Takes these keys while the screen is in front and nothing is being typed. */
export function useShortcuts(shortcuts: Shortcut[]): void {
  const navigation = useNavigation();
  const onStroke = useEffectEvent((pressed: KeyStroke) => {
    const shortcut = shortcuts.find(({ strokes }) => strokes.some((one) => isSame(one, pressed)));
    if (!shortcut || !navigation.isFocused()) return false;
    shortcut.run();
    return true;
  });
  useEffect(() => watchKeyStrokes((stroke) => onStroke(stroke)), []);
}
