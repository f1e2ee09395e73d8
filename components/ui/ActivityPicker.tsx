import { ACTIVITIES, type Activity } from '@/config/choices';
import { capitalized } from '@/utils/display';
import { ACTIVITY_GLYPHS } from './Icon';
import { Segments } from './Segments';

const OPTIONS = ACTIVITIES.map((value) => ({
  value,
  label: capitalized(value),
  icon: ACTIVITY_GLYPHS[value],
}));

interface ActivityPickerProps {
  value: Activity;
  onChange: (activity: Activity) => void;
}

export function ActivityPicker(props: ActivityPickerProps) {
  return <Segments label="Activity" options={OPTIONS} {...props} />;
}
