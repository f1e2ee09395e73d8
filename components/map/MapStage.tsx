import { useIsFocused } from '@react-navigation/native';
import {
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DrawerSpace } from '@/components/drawers/DrawerSpace';
import { LayerDrawer } from '@/components/layers/LayerDrawer';
import { LayerNotice } from '@/components/layers/LayerNotice';
import { Button } from '@/components/ui/Button';
import { Strip } from '@/components/ui/Strip';
import { Pinned } from '@/components/ui/Text';
import { positionAtOffset, type Size } from '@/core/geo/camera';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsWide } from '@/hooks/useIsWide';
import { useNoticeSpot } from '@/hooks/useNoticeSpot';
import { startingCamera } from '@/services/places/StartingCamera';
import { colors, radius, shadow, sizes, space } from '@/style/theme';
import type { LatLon, MapViewport } from '@/types/geo';
import type { MapHandle, MapShapes, MapTarget } from '@/types/map';
import { MapButton } from './MapButton';
import { MapCorner } from './MapCorner';
import { MapRenderer } from './MapRenderer';
import { StrokeSurface } from './StrokeSurface';
import { TopCards } from './TopCards';
import { useCameraTracking } from './useCameraTracking';
import { useDrawnAreas } from './useDrawnAreas';
import { useDrawnLines } from './useDrawnLines';
import { useMapCamera } from './useMapCamera';
import { useUserOnMap } from './useUserOnMap';

const NONE: never[] = [];
/** Google's logo sits under the left corner on phones. */
const LOGO_PX = Platform.select({ web: 0, default: 26 });
/** The height that each part needs between the top cards and the drawer. Warnings come first. */
const NEEDED_PX = {
  credit: LOGO_PX + 24,
  buttons: 66,
  scale: LOGO_PX + 72,
  recentre: LOGO_PX + 124,
  rail: LOGO_PX + 170,
};
const UNAVAILABLE = Platform.select({
  web: 'This browser cannot draw the map, as it has no WebGL. Figures and alerts still work.',
  default:
    'The map has not started: it needs a connection once after installing. Figures and alerts still work.',
});

export interface MapStageProps extends MapShapes {
  ref?: Ref<MapHandle>;
  /** What to show at first, in place of the home map's view. It may arrive after the first render. */
  initialTarget?: MapTarget;
  /** The camera starts on the user and stays there until the map is moved by hand. */
  tracksUser?: boolean;
  isUserArrow?: boolean;
  isUserPressable?: boolean;
  /** Adds a round back button beside `top`. */
  onBack?: () => void;
  /** Cards and strips that float at the top. */
  top?: ReactNode;
  /** Fills the left edge between `top` and the scale bar. */
  rail?: ReactNode;
  /** More `MapButton`s, at the foot of the stack. */
  buttons?: ReactNode;
  /** The screen's `Drawer`, and any dialogs. */
  children?: ReactNode;
  onPress?: (position: LatLon) => void;
  onLongPress?: (position: LatLon) => void;
  /** While set, dragging draws a stroke and does not move the map. */
  onStroke?: (points: LatLon[], viewport: MapViewport) => void;
  /** Called at the start and whenever the map has come to rest. */
  onViewport?: (viewport: MapViewport) => void;
}

/** The map of every screen, with its buttons, scale, credit, layer picker and the user's dot. */
export function MapStage(props: MapStageProps) {
  // The window is a close first guess, and lets the map start before layout has run.
  const [size, setSize] = useState<Size>(useWindowDimensions());
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another measures zero on the web.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      <SizedStage {...props} size={size} />
    </View>
  );
}

function SizedStage({ ref, size, ...props }: MapStageProps & { size: Size }) {
  const { lines = NONE, areas = NONE, pins = NONE, initialTarget, onStroke } = props;
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const [topPx, setTopPx] = useState(0);
  const [drawerHeights, setDrawerHeights] = useState<Record<string, number | null>>({});
  const [isPickingLayer, setIsPickingLayer] = useState(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const reportDrawer = useCallback(
    (id: string, heightPx: number | null) =>
      setDrawerHeights((heights) => ({ ...heights, [id]: heightPx })),
    [],
  );

  const drawerPx = Math.max(0, ...Object.values(drawerHeights).map(Number));
  const left = isWide && drawerPx > 0 ? sizes.panelWidth : 0;
  const bottom = Math.max(bottomInset, isWide ? 0 : drawerPx);
  const padding = { top: topInset + topPx, right: 0, bottom, left };
  const roomPx = size.height - topInset - bottom;
  const hasRoom = size.height - bottom > 220;
  const fits = (part: keyof typeof NEEDED_PX) => roomPx - topPx >= NEEDED_PX[part];
  const hasButtons = hasRoom && fits('buttons') && (isWide || !isPickingLayer);
  const rightPx = hasButtons ? sizes.mapButton + space.m : 0;
  useNoticeSpot({ footPx: size.height - bottom, leftPx: left, rightPx });

  const [start] = useState(startingCamera);
  const { renderer, viewport, isSettled, ...camera } = useMapCamera(
    start,
    size,
    padding,
    initialTarget,
  );
  const user = useUserOnMap(Boolean(props.isUserArrow), Boolean(props.isUserPressable));
  const tracking = useCameraTracking(
    viewport,
    camera.show,
    user,
    Boolean(props.tracksUser),
    isFocused,
  );
  useImperativeHandle(ref, () => ({
    show(target) {
      tracking.release();
      camera.show(target);
    },
  }));

  const hasTarget = initialTarget !== undefined;
  const showFirstTarget = useEffectEvent(() => {
    if (initialTarget && !(tracking.isTracking && user.fix)) camera.show(initialTarget, false);
  });
  useEffect(() => showFirstTarget(), [hasTarget]);

  const reportViewport = useEffectEvent(() => props.onViewport?.(viewport));
  useEffect(() => {
    if (isSettled) reportViewport();
  }, [viewport, isSettled]);

  const drawnLines = useDrawnLines(lines, viewport, size);
  const drawnAreas = useDrawnAreas(areas);

  return (
    <DrawerSpace value={reportDrawer}>
      <MapRenderer
        ref={renderer}
        initialCamera={camera.initialCamera}
        viewport={viewport}
        lines={drawnLines}
        areas={drawnAreas}
        pins={user.pin ? [...pins, user.pin] : pins}
        accuracy={user.accuracy}
        logoLiftPx={Math.min(bottom, size.height * 0.45)}
        onCamera={camera.onCamera}
        onStatus={setStatus}
        onGesture={() => {
          camera.releaseTarget();
          tracking.release();
        }}
        onPress={
          props.onPress &&
          ((position) => {
            camera.releaseTarget();
            props.onPress?.(position);
          })
        }
        onLongPress={props.onLongPress}
      />
      {onStroke && (
        <StrokeSurface
          onStroke={(pixels) => {
            camera.releaseTarget();
            onStroke(
              pixels.map(({ x, y }) =>
                positionAtOffset(viewport, x - size.width / 2, y - size.height / 2),
              ),
              viewport,
            );
          }}
        />
      )}
      <View style={[styles.overlay, { top: topInset, left, bottom }]}>
        <Pinned>
          <TopCards roomPx={roomPx} onBack={props.onBack} onHeight={setTopPx}>
            {props.top}
            {status === 'unavailable' && <Strip isFloating tone="warning" message={UNAVAILABLE} />}
            {hasRoom && <LayerNotice viewport={viewport} />}
          </TopCards>
          <View style={styles.body}>
            <View style={styles.leftColumn}>
              <View style={styles.rail}>{fits('rail') && props.rail}</View>
              {hasRoom && fits('recentre') && tracking.wasReleased && props.tracksUser && (
                <Button
                  label="Recentre"
                  icon="near-me"
                  variant="plain"
                  style={styles.recentre}
                  onPress={tracking.locate}
                />
              )}
              {fits('credit') && (
                <MapCorner
                  viewport={viewport}
                  hasScale={hasRoom && fits('scale')}
                  panelWidthPx={left}
                  belowPanelPx={size.height - topInset - drawerPx}
                />
              )}
            </View>
            {hasButtons && (
              <View style={styles.buttons}>
                {props.buttons}
                <MapButton
                  icon="my-location"
                  label={tracking.isTracking ? 'Following your position' : 'Locate me'}
                  fill={tracking.isTracking && user.fix ? colors.green : undefined}
                  onPress={tracking.locate}
                />
                {tracking.compass && (
                  <MapButton {...tracking.compass} iconRotationDeg={-viewport.headingDeg} />
                )}
                <MapButton
                  icon="layers"
                  label="Map layers"
                  onPress={() => setIsPickingLayer(true)}
                />
              </View>
            )}
          </View>
        </Pinned>
      </View>
      <View style={[styles.drawers, isPickingLayer && styles.hidden]} aria-hidden={isPickingLayer}>
        {props.children}
      </View>
      {isPickingLayer && (
        <LayerDrawer viewport={viewport} onClose={() => setIsPickingLayer(false)} />
      )}
    </DrawerSpace>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.fillStrong, overflow: 'hidden' },
  overlay: { position: 'absolute', right: 0, pointerEvents: 'box-none' },
  body: {
    flex: 1,
    flexDirection: 'row',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingBottom: space.s,
    pointerEvents: 'box-none',
  },
  leftColumn: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingBottom: LOGO_PX,
    pointerEvents: 'box-none',
  },
  rail: { flex: 1, pointerEvents: 'none' },
  recentre: {
    ...shadow,
    backgroundColor: colors.white,
    borderRadius: radius.pill,
    marginBottom: space.xs,
  },
  // Stacked from the foot. Where a drawer leaves little height, the last go into a second column.
  buttons: {
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: sizes.mapButtonGap,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  drawers: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
