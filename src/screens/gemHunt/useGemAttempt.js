import { useMutation, useQuery } from '@tanstack/react-query';
import { GEM_HUNT_KEY } from '../../hooks/useGames';
import { digGemCell, openGemAttempt } from '../../lib/api/gamesClient';
import { playErrorHaptic, playSuccessHaptic, playTapHaptic } from '../../lib/haptics';
import { queryClient } from '../../lib/queryCache';

const HAPTIC_BY_STATUS = {
  active: playTapHaptic,
  found: playSuccessHaptic,
  failed: playErrorHaptic,
};

/** Shows the find at once; the refetch that follows brings the rest of the campaign's state. */
function recordFind(level) {
  queryClient.setQueryData(GEM_HUNT_KEY, (hunt) => {
    if (!hunt || level <= hunt.gemsFound) return hunt;
    return { ...hunt, gemsFound: level, level: Math.min(level + 1, hunt.levels.length) };
  });
  queryClient.invalidateQueries({ queryKey: GEM_HUNT_KEY });
}

/** Opens or resumes the attempt at `level`. Refetching an ended attempt starts the next one. */
export function useGemAttempt(level) {
  const queryKey = ['gemAttempt', { level }];
  const query = useQuery({
    queryKey,
    queryFn: () => openGemAttempt(level),
    // An automatic refetch would replace an ended attempt while its result is on screen.
    staleTime: 'static',
    gcTime: 0,
  });
  const dig = useMutation({
    mutationFn: (cellIndex) => digGemCell(query.data.id, cellIndex),
    onSuccess(attempt) {
      HAPTIC_BY_STATUS[attempt.status]();
      if (attempt.status === 'found') recordFind(level);
      // A slow response can arrive after the level was reopened and played further.
      queryClient.setQueryData(queryKey, (shown) =>
        shown?.id === attempt.id && shown.digs.length <= attempt.digs.length ? attempt : shown,
      );
    },
    // The dig may have found the gem although its response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: GEM_HUNT_KEY }),
  });

  function restart() {
    dig.reset();
    query.refetch();
  }
  return { query, dig, restart };
}
