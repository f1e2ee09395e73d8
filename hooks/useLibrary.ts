import { startTransition, useCallback, useEffect, useMemo, useState } from 'react';
import { listSummaries, recordLoader } from '@/services/library/LibraryService';
import { useLibraryStore } from '@/stores/libraryStore';
import type { SummaryOf } from '@/types/library';
import type { RecordKind, RecordOf } from '@/types/records';
import { messageOf } from '@/utils/errors';

export interface LibraryQuery<Data> {
  data: Data;
  /** True until the first answer only: a refresh keeps what is on screen. */
  isLoading: boolean;
  error: string | null;
  reload: () => void;
}

function useLibraryQuery<Data>(
  kind: RecordKind,
  load: () => Promise<Data>,
  empty: Data,
): LibraryQuery<Data> {
  const revision = useLibraryStore((state) => state.revisions[kind]);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ to: typeof load; data: Data; error: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    // As a transition, so that React draws a long line or list in slices.
    const show = (data: Data, error: string | null) =>
      isCurrent && startTransition(() => setAnswer({ to: load, data, error }));
    load().then(
      (data) => show(data, null),
      (error) => show(empty, messageOf(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, empty, revision, attempt]);

  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  return answer?.to === load
    ? { data: answer.data, error: answer.error, isLoading: false, reload }
    : { data: empty, error: null, isLoading: true, reload };
}

const NONE: never[] = [];

export function useSummaries<K extends RecordKind>(kind: K): LibraryQuery<SummaryOf<K>[]> {
  const load = useCallback(() => listSummaries(kind), [kind]);
  return useLibraryQuery<SummaryOf<K>[]>(kind, load, NONE);
}

/** `data` is null without an id or a record, and stays the same object until the record changes. */
export function useRecord<K extends RecordKind>(
  kind: K,
  id: string | undefined,
): LibraryQuery<RecordOf<K> | null> {
  const load = useMemo(() => (id ? recordLoader(kind, id) : loadNothing), [kind, id]);
  const query = useLibraryQuery<RecordOf<K> | null>(kind, load, null);
  return id ? query : { ...query, isLoading: false };
}

const loadNothing = async () => null;
