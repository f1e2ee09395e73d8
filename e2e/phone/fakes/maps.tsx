// react-native-maps with the Google provider, as its JavaScript and native source behave.
import {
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

export default function MapView({ ref, children, ...props }: any) {
  const [isReady, setIsReady] = useState(false);
  const camera = useRef(props.initialCamera);
  const canStart = googleMaps.isKeyChecked && !(Platform.OS === 'ios' && props.mapType === 'none');
  useEffect(() => {
    const timer = setTimeout(() => canStart && setIsReady(true));
    return () => clearTimeout(timer);
  }, [canStart]);
  const onReady = useEffectEvent(() => props.onMapReady());
  useLayoutEffect(() => {
    if (isReady) onReady();
  }, [isReady]);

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
    moveByHand: (next: object) => move(next, true),
  };
  return (
    <View testID={isReady ? 'map' : 'map-starting'} {...props} {...controls}>
      {isReady && children}
    </View>
  );
}

export const Marker = (props: any) => <View accessible accessibilityRole="button" {...props} />;
export const Circle = (props: any) => <View testID="map-accuracy" {...props} />;
export const Polygon = (props: any) => <View {...props} />;

export function Polyline(props: any) {
  if (props.coordinates.length < 2) throw new Error('iOS would keep drawing the previous line.');
  return <View {...props} />;
}
