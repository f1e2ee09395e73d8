// react-native-maps with the Google provider, as its JavaScript and native source behave.
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Platform, View } from 'react-native';
import { deviceState, pause } from '../rig/device';

export { UrlTile } from './urlTile';
export const PROVIDER_GOOGLE = 'google';

/** Until its key has been checked online once, Google's map never becomes ready. */
export const googleMaps = deviceState('googleMaps', () => ({ isKeyChecked: true }));

const NativeMap = createContext<any>(null);

export default function MapView({ ref, children, ...props }: any) {
  const [isReady, setIsReady] = useState(false);
  const camera = useRef(props.initialCamera);
  const canStart = googleMaps.isKeyChecked && !(Platform.OS === 'ios' && props.mapType === 'none');
  useEffect(() => {
    const timer = setTimeout(() => canStart && setIsReady(true));
    return () => clearTimeout(timer);
  }, [canStart]);
  const onReady = useEffectEvent(() => props.onMapReady());
  const [restarts, setRestarts] = useState(0);
  useLayoutEffect(() => {
    if (isReady) onReady();
  }, [isReady, restarts]);

  // Android saves the camera as the screen is covered, and starts a new map from that on its return.
  const navigation = useContext(NavigationContext);
  const restarting = useRef<Promise<void>>(undefined);
  // Covered before it was ready, it has nothing to start from, and never takes a child again.
  const [isStranded, setIsStranded] = useState(false);
  const strandUnlessReady = useEffectEvent(() => setIsStranded(!isReady));
  useEffect(() => {
    if (Platform.OS !== 'android' || !navigation) return;
    let saved: object | undefined;
    const stops = [
      navigation.addListener('blur', () => {
        saved = camera.current;
        strandUnlessReady();
      }),
      navigation.addListener('focus', () => {
        if (!saved) return;
        restarting.current = pause(0).then(() => {
          camera.current = saved;
          setRestarts((count) => count + 1);
        });
        return restarting.current;
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  async function move(next: object, isGesture = false) {
    if (!isReady) return;
    camera.current = { ...camera.current, ...next };
    await pause(0);
    latest.current.onRegionChangeStart?.({}, { isGesture });
    latest.current.onRegionChangeComplete?.({}, { isGesture });
  }
  useImperativeHandle(ref, () => ({
    setCamera: (next: object) => move(next),
    animateCamera: (next: object) => move(next),
    getCamera: async () => camera.current,
  }));

  const controls = {
    getCamera: () => camera.current,
    async moveByHand(next: object) {
      await restarting.current?.then(() => pause(20));
      await move(next, true);
    },
  };
  return (
    <View testID={isReady ? 'map' : 'map-starting'} {...props} {...controls}>
      <NativeMap value={{ restarts, onPress: props.onPress }}>
        {isReady && !isStranded && children}
      </NativeMap>
    </View>
  );
}

/** A shape's press bubbles up to the map's handler. */
function useBubblingPress(onPress, action: string | undefined, coordinate: object) {
  const map = useContext(NativeMap);
  return () => {
    let isStopped = false;
    const event = {
      nativeEvent: { action, coordinate },
      stopPropagation: () => (isStopped = true),
    };
    onPress?.(event);
    if (!isStopped) map.onPress(event);
  };
}

/** A restarted Android map gets each shape back with its first points, until they next change. */
function useDrawnCoordinates(coordinates: object[]) {
  const { restarts } = useContext(NativeMap);
  const [first] = useState(coordinates);
  const [given, setGiven] = useState({ coordinates, restarts });
  if (given.coordinates !== coordinates) setGiven({ coordinates, restarts });
  return given.restarts === restarts ? coordinates : first;
}

export function Marker({ ref, ...props }: any) {
  const map = useContext(NativeMap);
  // A pin stays where it was dropped until it is given another position.
  const given = JSON.stringify(props.coordinate);
  const [moved, setMoved] = useState<{ coordinate: object; given: string }>();
  if (moved && moved.given !== given) setMoved(undefined);
  const coordinate = moved?.coordinate ?? props.coordinate;
  useImperativeHandle(ref, () => ({ setCoordinates: (to) => setMoved({ coordinate: to, given }) }));
  function onDragEnd(event) {
    setMoved({ coordinate: event.nativeEvent.coordinate, given });
    props.onDragEnd?.(event);
  }

  // Only iOS has `tappable`. On Android every pin takes the presses on its whole box.
  const press = useBubblingPress(props.onPress, 'marker-press', coordinate);
  const pressGround = () => map.onPress({ nativeEvent: { action: 'press', coordinate } });
  const onPress = Platform.OS === 'ios' && props.tappable === false ? pressGround : press;
  return (
    <View
      accessible
      accessibilityRole="button"
      {...props}
      {...{ coordinate, onPress, onDragEnd }}
    />
  );
}

export const Circle = (props: any) => <View testID="map-accuracy" {...props} />;

export function Polygon(props: any) {
  const action = Platform.OS === 'ios' ? 'press' : 'polygon-press';
  const onPress = useBubblingPress(props.onPress, action, { latitude: 0, longitude: 0 });
  return <View {...props} onPress={onPress} coordinates={useDrawnCoordinates(props.coordinates)} />;
}

export function Polyline(props: any) {
  if (props.coordinates.length < 2) throw new Error('iOS would keep drawing the previous line.');
  const action = Platform.OS === 'ios' ? 'polyline-press' : undefined;
  const onPress = useBubblingPress(props.onPress, action, props.coordinates[0]);
  const coordinates = useDrawnCoordinates(props.coordinates);
  // Both systems ignore the removal of a pattern.
  const [firstPattern] = useState(props.lineDashPattern);
  const lineDashPattern = props.lineDashPattern ?? firstPattern;
  return <View {...props} {...{ onPress, coordinates, lineDashPattern }} />;
}
