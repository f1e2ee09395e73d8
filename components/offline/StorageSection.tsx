import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { CACHE_MAX_BYTES } from '@/config/tiles';
import { useTileCache } from '@/hooks/useTileCache';
import { useDownloadSettingsStore } from '@/stores/regionStore';
import { bytesText, UNKNOWN } from '@/utils/display';

export function StorageSection() {
  const allowsMobileData = useDownloadSettingsStore((state) => state.allowsMobileData);
  const { bytes, isClearing, clear } = useTileCache();
  return (
    <View>
      <ListRow
        title="Download on mobile data"
        subtitle={allowsMobileData ? 'Your carrier may charge for it' : 'Downloads wait for Wi-Fi'}
        trailing={
          <Switch
            accessibilityLabel="Allow mobile data"
            value={allowsMobileData}
            onValueChange={(isAllowed) =>
              void useDownloadSettingsStore.setState({ allowsMobileData: isAllowed })
            }
          />
        }
      />
      <ListRow
        title="Cache of viewed maps"
        subtitle={`${bytes === null ? UNKNOWN : bytesText(bytes)} of ${bytesText(CACHE_MAX_BYTES)}`}
        trailing={
          <Button
            label="Clear cache"
            variant="secondary"
            isDisabled={!bytes}
            isBusy={isClearing}
            onPress={clear}
          />
        }
      />
    </View>
  );
}
