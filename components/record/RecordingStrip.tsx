export function RecordingStrip() {
  return null;
}
