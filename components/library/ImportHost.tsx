import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { Button, grow } from '@/components/ui/Button';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { cancelImport } from '@/services/gpx/GpxImportService';
import { useImportStore } from '@/stores/importStore';
import { colors, radius, space, text } from '@/style/theme';

/** Reading is about this much of the wait; saving is the rest. */
const READING_PERCENT = 80;

/** Shows where to drop a file, and how far its import has come. */
export function ImportHost() {
  const { progress, isFileHovering } = useImportStore();
  if (isFileHovering) {
    return (
      <Portal>
        <View style={styles.dropZone}>
          <StateView
            icon="file-upload"
            title="Drop to import"
            message="GPX files of up to 10 MB each"
          />
        </View>
      </Portal>
    );
  }
  if (!progress) return null;

  const isSaving = progress.fractionRead === null;
  const percent = Math.round((progress.fractionRead ?? 1) * READING_PERCENT);
  return (
    <DialogFrame
      title="Importing GPX"
      buttons={
        <Button
          label="Cancel"
          variant="secondary"
          style={grow}
          isDisabled={isSaving}
          onPress={cancelImport}
        />
      }
    >
      <Text style={text.note} numberOfLines={2}>
        {isSaving ? 'Saving' : 'Reading'} {progress.fileName || 'the file'}…
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  dropZone: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.blue,
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
  track: {
    height: space.s,
    borderRadius: radius.input,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  bar: { height: '100%', backgroundColor: colors.blue },
});
