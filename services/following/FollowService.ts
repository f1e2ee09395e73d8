import PQueue from 'p-queue';
import { Course, reverseLine } from '@/core/follow/Course';
import { guidanceOf } from '@/core/follow/guidance';
import { advance, NO_PROGRESS, reverseProgress } from '@/core/follow/progress';
import { isUsable } from '@/core/follow/rules';
import type { Following, FollowSession } from '@/core/follow/session';
import { requestNotifications } from '@/platform/alerts';
import { keepScreenOn } from '@/platform/keepAwake';
import { beforeTabHandover } from '@/platform/singleTab';
import { requireFeature } from '@/services/account/GateService';
import { database } from '@/services/database/database';
import { openScreen } from '@/services/navigation';
import { gpsNowMs } from '@/services/position/gpsClock';
import { ensureLocationAccess } from '@/services/position/LocationAccessService';
import { holdTracking, releaseTracking } from '@/services/position/TrackingService';
import { ask, confirm, notify, notifyFailure } from '@/stores/feedbackStore';
import { useFollowStore } from '@/stores/followStore';
import type { Fix } from '@/types/geo';
import { messageOf } from '@/utils/errors';
import {
  announceArrival,
  announceOffTrack,
  cancelSilenceWarning,
  postponeSilenceWarning,
  withdrawNews,
} from './AlertService';
import { SessionStore } from './SessionStore';

/** The system's first fix may be its last known one, from another valley. */
const FIRST_FIX_MAX_AGE_MS = 30_000;

const store = new SessionStore(database);
const changes = new PQueue({ concurrency: 1 });
let isLoaded = false;
let letScreenSleep: (() => void) | undefined;

async function load(): Promise<void> {
  try {
    useFollowStore.setState({ following: await store.load() });
    isLoaded = true;
  } finally {
    const { following } = useFollowStore.getState();
    if (!following || following.session.progress.hasArrived) await releaseTracking('following');
  }
}

/** Runs one change at a time on what is under way, read from disk in a fresh process. */
function change<Result>(job: (following: Following | null) => Promise<Result>): Promise<Result> {
  return changes.add(async () => {
    if (!isLoaded) await load();
    return job(useFollowStore.getState().following);
  });
}

async function publish(following: Following): Promise<void> {
  useFollowStore.setState({ following });
  const saveError = await store.save(following).then(() => null, messageOf);
  if (saveError !== useFollowStore.getState().saveError) useFollowStore.setState({ saveError });
}

async function engage(): Promise<void> {
  letScreenSleep ??= keepScreenOn();
  await holdTracking('following');
  await postponeSilenceWarning();
  // Not awaited: guidance must not wait for the user to answer the prompt.
  void requestNotifications()
    .catch(() => false)
    .then((canNotify) => useFollowStore.setState({ canNotify }));
}

async function disengage(): Promise<void> {
  letScreenSleep?.();
  letScreenSleep = undefined;
  await cancelSilenceWarning();
  await releaseTracking('following');
}

async function takeUp(following: Following): Promise<void> {
  await publish(following);
  if (!following.session.progress.hasArrived) await engage();
}

/** Called by the background task, which may be all of the app that is running. */
export function followFixes(fixes: Fix[]): Promise<void> {
  return change(async (following) => {
    if (!following || following.session.progress.hasArrived) return;
    const { course, session } = following;
    let { progress } = session;
    let mustAlert = false;
    // The start lies ahead where the clock has been set back since.
    const earliestMs = Math.min(session.startedAtMs, gpsNowMs()) - FIRST_FIX_MAX_AGE_MS;
    for (const fix of fixes) {
      if (!progress.lastFix && fix.t < earliestMs) continue;
      const step = advance(course, progress, fix);
      progress = step.progress;
      mustAlert ||= step.alert;
    }
    if (progress === session.progress) return;

    const saving = publish({ course, session: { ...session, progress } });
    const { status, wayToLine } = guidanceOf(course, progress);
    if (status === 'arrived') {
      await announceArrival(session.name);
      await disengage();
    } else {
      if (status === 'off' && mustAlert) await announceOffTrack(wayToLine);
      if (status !== 'off' && session.progress.watch.status === 'off') await withdrawNews();
      if (fixes.some(isUsable)) await postponeSilenceWarning();
    }
    await saving;
  });
}

export type FollowPlan = Pick<FollowSession, 'kind' | 'routeId' | 'name' | 'isReversed'>;

/** False where the plan, the location permission or the user stands in the way. */
export async function startFollowing(course: Course, plan: FollowPlan): Promise<boolean> {
  if (!requireFeature('follow')) return false;
  const current = useFollowStore.getState().following?.session;
  const mayReplace =
    !current ||
    current.progress.hasArrived ||
    (await confirm({
      title: 'Follow another line?',
      message: `Guidance along “${current.name}” will stop.`,
      confirmLabel: 'Follow this one',
    }));
  if (!mayReplace || !(await ensureLocationAccess('follow'))) return false;
  const { activity } = course;
  const session = { ...plan, activity, startedAtMs: gpsNowMs(), progress: NO_PROGRESS };
  // Whatever is on disk is replaced, so a row that cannot be read does not stand in the way.
  isLoaded = true;
  await change(() => takeUp({ course, session }));
  return true;
}

/** Turns round on the spot, or sets out for the start again after arriving. */
export async function reverseFollowing(): Promise<void> {
  const hasArrived = useFollowStore.getState().following?.session.progress.hasArrived;
  if (hasArrived && !(await ensureLocationAccess('follow'))) return;
  await change(async (following) => {
    if (!following) return;
    const { course, session } = following;
    const reversed = {
      course: new Course(reverseLine(course.line), course.activity),
      session: {
        ...session,
        isReversed: !session.isReversed,
        startedAtMs: hasArrived ? gpsNowMs() : session.startedAtMs,
        progress: hasArrived ? NO_PROGRESS : reverseProgress(course, session.progress),
      },
    };
    await (hasArrived ? takeUp(reversed) : publish(reversed));
  });
}

export function stopFollowing(): Promise<void> {
  return change(async (following) => {
    if (!following) return;
    useFollowStore.setState({ following: null, saveError: null });
    // After the plan has expired, a slip of the thumb could not be mended by starting again.
    if (!following.session.progress.hasArrived) {
      const onPress = () => void change(() => takeUp(following)).then(showFollowing);
      notify('Stopped following.', { label: 'Undo', onPress });
    }
    await disengage();
    await withdrawNews();
    await store
      .clear()
      .catch((error) => notifyFailure('It may be offered again at launch.', error));
  });
}

export function showFollowing(): void {
  const session = useFollowStore.getState().following?.session;
  if (session) openScreen('Follow', { kind: session.kind, id: session.routeId });
}

async function offerUnfinished({ name }: FollowSession): Promise<void> {
  const answer = await ask({
    title: 'Carry on following?',
    message: `Your place on “${name}” was kept.`,
    choices: [
      { answer: 'stop', label: 'Stop following' },
      { answer: 'resume', label: 'Carry on' },
    ],
  });
  if (answer === 'stop') return stopFollowing();
  if (answer === 'resume') showFollowing();
  if (await ensureLocationAccess('follow')) await holdTracking('following');
}

/** Takes up an unfinished Follow at launch. The plan is not checked: one under way may finish. */
export function startFollower(): Promise<void> {
  beforeTabHandover(async () => useFollowStore.getState().following === null);
  return change(async (following) => {
    if (!following || following.session.progress.hasArrived) return;
    await engage();
    void offerUnfinished(following.session);
  });
}
