import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedbackStore } from '@/stores/feedbackStore';
import { space, text, textGrowth } from '@/style/theme';
import { Button, grow } from './Button';
import { DialogFrame } from './DialogFrame';
import { Text } from './Text';

const NOTICE_MS = 4000;
const READING_MS_PER_CHAR = 50;
const ACTION_MS = 4000;
const BELOW_HEADER_PX = 60;

const dismissNotice = () => useFeedbackStore.setState({ notice: null });

/** Draws what `notify`, `ask` and `confirm` were given. */
export function FeedbackHost() {
  const { notice, noticeSpot, questions } = useFeedbackStore();
  const { top } = useSafeAreaInsets();
  const [question] = questions;
  const place = noticeSpot
    ? {
        top,
        minHeight: noticeSpot.footPx - top,
        left: noticeSpot.leftPx,
        right: noticeSpot.rightPx,
      }
    : { top: top + BELOW_HEADER_PX, left: 0, right: 0 };
  return (
    <>
      {question && (
        <DialogFrame
          key={question.title}
          title={question.title}
          onDismiss={() => question.settle(null)}
          buttons={question.choices.map(({ answer, label, isDestructive }, index) => {
            const isMain = index === question.choices.length - 1;
            const [main, other] = isDestructive
              ? (['danger', 'dangerQuiet'] as const)
              : (['primary', 'secondary'] as const);
            return (
              <Button
                key={answer}
                label={label}
                variant={isMain ? main : other}
                style={grow}
                onPress={() => question.settle(answer)}
              />
            );
          })}
        >
          {question.message && <Text style={text.body}>{question.message}</Text>}
        </DialogFrame>
      )}
      {notice && (
        <Portal key={notice.message}>
          <Snackbar
            visible
            duration={
              NOTICE_MS +
              notice.message.length * READING_MS_PER_CHAR +
              (notice.action ? ACTION_MS : 0)
            }
            onDismiss={dismissNotice}
            maxFontSizeMultiplier={textGrowth.pinned}
            action={notice.action && { ...notice.action, maxFontSizeMultiplier: textGrowth.pinned }}
            wrapperStyle={[styles.wrapper, place]}
            pointerEvents={notice.action ? 'box-none' : 'none'}
            style={styles.snackbar}
          >
            {notice.message}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    width: 'auto',
    bottom: 'auto',
    paddingBottom: 0,
    paddingHorizontal: space.s,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  snackbar: { width: '100%', maxWidth: 480 },
});
