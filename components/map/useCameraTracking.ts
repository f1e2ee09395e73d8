import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ensureLocationAccess } from '@/services/position/LocationAccessService';
import { useCameraStore } from '@/stores/cameraStore';
import { notify } from '@/stores/feedbackStore';
import { usePositionStore } from '@/stores/positionStore';
import { colors } from '@/style/theme';
import type { Camera, Fix } from '@/types/geo';
import type { MapTarget } from '@/types/map';

const WALKING_ZOOM = 15;
/** Locating the user keeps a zoom that is at least this close. */
const CLOSE_ZOOM = 13;

/** Locate-me and the compass button. Once released, the camera stays put until asked again. */
export function useCameraTracking(
  camera: Camera,
  show: (target: MapTarget) => void,
  { fix, headingDeg }: { fix: Fix | null; headingDeg: number | null },
  startsTracking: boolean,
  isFocused: boolean,
) {
  const isHeadingUp = useCameraStore((state) => state.isHeadingUp);
  const [choice, setChoice] = useState<{ isTracking: boolean; whileStartsTracking: boolean }>();
  const isTracking =
    choice?.whileStartsTracking === startsTracking ? choice.isTracking : startsTracking;
  const setTracking = (next: boolean) =>
    setChoice({ isTracking: next, whileStartsTracking: startsTracking });
  const hasZoomed = useRef(false);
  const upDeg = isHeadingUp && headingDeg !== null ? headingDeg : undefined;

  function showUser(position: Fix) {
    const needsZoom =
      !hasZoomed.current && camera.zoom < (startsTracking ? WALKING_ZOOM : CLOSE_ZOOM);
    hasZoomed.current = true;
    show({ center: position, zoom: needsZoom ? WALKING_ZOOM : undefined, headingDeg: upDeg });
  }
  const onFix = useEffectEvent(showUser);
  useEffect(() => {
    if (!isTracking) hasZoomed.current = false;
    else if (fix && isFocused) onFix(fix);
  }, [isTracking, isFocused, fix, upDeg]);

  async function locate() {
    if (!(await ensureLocationAccess('locate'))) return;
    setTracking(true);
    const known = usePositionStore.getState().fix;
    if (known) showUser(known);
    else notify('Looking for your position. It helps to be under open sky.');
  }

  const isTurned = Math.abs(((camera.headingDeg + 180) % 360) - 180) > 0.5;
  const toNorth = {
    icon: 'navigation' as const,
    label: 'Turn the map north up',
    iconColor: colors.red,
    onPress() {
      useCameraStore.setState({ isHeadingUp: false });
      show({ headingDeg: 0, center: isTracking ? (fix ?? undefined) : undefined });
    },
  };
  const toHeading = {
    icon: 'explore' as const,
    label: 'Turn the map with my heading',
    onPress() {
      useCameraStore.setState({ isHeadingUp: true });
      setTracking(true);
    },
  };
  const isTurning = isTracking && upDeg !== undefined;

  return {
    isTracking,
    wasReleased: !isTracking && fix !== null,
    release: () => setTracking(false),
    locate,
    compass: isTurned || isTurning ? toNorth : fix && headingDeg !== null ? toHeading : null,
  };
}
