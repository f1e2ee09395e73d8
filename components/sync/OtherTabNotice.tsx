import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StateView } from '@/components/ui/StateView';
import { claimTabAgain, whenTabBlocked, type TabBlock } from '@/platform/singleTab';
import { colors } from '@/style/theme';

const WORDS: Record<TabBlock, { title: string; message: string; label: string }> = {
  handedOver: {
    title: 'Outdoor GPS is open in another tab',
    message: 'It runs in one tab at a time. Everything that you saved is there.',
    label: 'Use it here',
  },
  busy: {
    title: 'Outdoor GPS is busy in another tab',
    message:
      'That tab is recording, following or has work that is not saved. Finish there, then try again.',
    label: 'Try again',
  },
  silent: {
    title: 'Another Outdoor GPS tab does not answer',
    message: 'Switch to it or close it, then try again. What you saved is kept.',
    label: 'Try again',
  },
};

interface OtherTabNoticeProps {
  /** Shown while the app is starting and no other tab is in its way. */
  children: ReactNode;
}

export function OtherTabNotice({ children }: OtherTabNoticeProps) {
  const [block, setBlock] = useState<TabBlock | null>(null);
  useEffect(() => void whenTabBlocked().then(setBlock), []);
  if (!block) return children;
  const { title, message, label } = WORDS[block];
  return (
    <View role="main" style={styles.page}>
      <StateView
        icon="tab"
        title={title}
        message={message}
        action={{ label, onPress: claimTabAgain }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.white },
});
