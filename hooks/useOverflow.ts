import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Whether a ScrollView that is given `scrollerProps` holds more than it shows. */
export function useOverflow() {
  const [roomPx, setRoomPx] = useState(0);
  const [contentPx, setContentPx] = useState(0);
  const overflows = roomPx > 0 && contentPx > roomPx + 1;
  const scrollerProps = {
    tabIndex: overflows ? (0 as const) : (-1 as const),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setRoomPx(nativeEvent.layout.height),
    onContentSizeChange: (_widthPx: number, heightPx: number) => setContentPx(heightPx),
  };
  return { overflows, scrollerProps };
}
