import { type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useNoticeSpot } from '@/hooks/useNoticeSpot';
import { colors, radius, sizes, space, text } from '@/style/theme';
import { IconButton } from './IconButton';
import { Pinned, Text } from './Text';

interface PageProps {
  title: string;
  children: ReactNode;
  onBack?: () => void;
  headerRight?: ReactNode;
  /** Set where the child is a list that does its own scrolling. */
  hasOwnList?: boolean;
}

/** The frame of every screen that has no map. */
export function Page({ title, children, onBack, headerRight, hasOwnList }: PageProps) {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const [headerPx, setHeaderPx] = useState(0);
  const [bodyPx, setBodyPx] = useState(0);
  useNoticeSpot({ footPx: bodyPx && headerPx + bodyPx - bottom, leftPx: 0, rightPx: 0 });
  const measureBody = ({ nativeEvent }: LayoutChangeEvent) => setBodyPx(nativeEvent.layout.height);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[styles.header, { paddingTop: top }]}
        onLayout={({ nativeEvent }) => setHeaderPx(nativeEvent.layout.height)}
      >
        <View style={[styles.column, styles.headerRow, onBack && styles.headerWithBack]}>
          {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
          <Pinned>
            <Text role="heading" style={styles.title} numberOfLines={1}>
              {title}
            </Text>
            {headerRight}
          </Pinned>
        </View>
      </View>
      {hasOwnList ? (
        <View
          style={[styles.column, styles.list, { paddingBottom: bottom }]}
          onLayout={measureBody}
        >
          {children}
        </View>
      ) : (
        <ScrollView
          onLayout={measureBody}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: bottom + space.l },
          ]}
        >
          {children}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

/** A white card on a page, with an optional heading. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" aria-level={2} style={text.heading}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.fill },
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  header: { backgroundColor: colors.white, borderBottomWidth: 1, borderBottomColor: colors.line },
  headerRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.l,
    paddingRight: space.s,
  },
  headerWithBack: { paddingLeft: space.xs },
  title: { ...text.title, flex: 1 },
  list: { flex: 1 },
  content: { padding: space.l, gap: space.l },
  section: {
    backgroundColor: colors.white,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    padding: space.l,
    gap: space.m,
  },
});
