import { closeScreen } from '@/services/navigation';
import { Page } from './Page';
import { Skeleton, StateView } from './StateView';

interface RecordPendingProps {
  title: string;
  /** "marker", "route" and so on. */
  noun: string;
  query: { isLoading: boolean; error: string | null; reload: () => void };
}

/** Stands in for a screen whose record is loading, unreadable or gone. */
export function RecordPending({
  title,
  noun,
  query: { isLoading, error, reload },
}: RecordPendingProps) {
  return (
    <Page title={title} onBack={closeScreen}>
      {isLoading ? (
        <Skeleton />
      ) : error ? (
        <StateView
          icon="error-outline"
          message={error}
          action={{ label: 'Try again', onPress: reload }}
        />
      ) : (
        <StateView icon="search-off" message={`This ${noun} is no longer in your library.`} />
      )}
    </Page>
  );
}
