import { View } from 'react-native';
import { Drawer } from '@/components/drawers/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { openScreen } from '@/services/navigation';

const ENTRIES = [
  {
    title: 'Route',
    subtitle: 'Draw it freehand or along trails',
    icon: 'route',
    screen: 'RouteEditor',
  },
  {
    title: 'Marker',
    subtitle: 'A summit, spring or other spot',
    icon: 'add-location-alt',
    screen: 'MarkerEditor',
  },
  {
    title: 'Polygon',
    subtitle: 'Outline a zone and get its area',
    icon: 'pentagon',
    screen: 'PolygonEditor',
  },
] as const;

export function AddDrawer({ onClose }: { onClose: () => void }) {
  return (
    <Drawer isModal title="Add to the map" onClose={onClose}>
      <View>
        {ENTRIES.map(({ screen, ...row }) => (
          <ListRow
            key={screen}
            {...row}
            accessibilityLabel={row.title}
            onPress={() => {
              onClose();
              openScreen(screen);
            }}
          />
        ))}
      </View>
    </Drawer>
  );
}
