import { randomInt, randomUUID } from 'node:crypto';
import { countSteps, listCandidateCells } from '../../contract/gem-grid.js';
import { runTransaction } from '../../shared/db/database.js';
import { getCampaignId } from './campaigns.js';
import { gemHuntErrors } from './gem-hunt.errors.js';
import * as repository from './gem-hunt.repository.js';
import { getLevel } from './levels.js';
import { getCurrentEntry, summarizeProgress } from './progress.service.js';

function getAttemptStatus({ level, gemCell, dugCells }) {
  if (dugCells.includes(gemCell)) return 'found';
  return dugCells.length < getLevel(level).digLimit ? 'active' : 'failed';
}

/** Names each field, so that `gemCell` cannot reach a response. */
function presentAttempt(attempt) {
  const layout = getLevel(attempt.level);
  return {
    id: attempt.id,
    ...layout,
    status: getAttemptStatus(attempt),
    digs: attempt.dugCells.map((cellIndex) => ({
      cellIndex,
      stepCount: countSteps(layout.columnCount, cellIndex, attempt.gemCell),
    })),
  };
}

function assertLevelOpen(progress, level) {
  if (level > progress.unlockedLevels) throw gemHuntErrors.GEM_LEVEL_LOCKED();
  if (level > progress.level) {
    throw gemHuntErrors.GEM_LEVEL_OUT_OF_ORDER({ nextLevel: progress.level });
  }
}

function runWithProgress(context, subscriptionId, operation) {
  return runTransaction(context, async (context) => {
    const entry = getCurrentEntry(context, subscriptionId);
    const progress = summarizeProgress(await repository.lockProgress(context.db, entry));
    const attempts = await repository.selectAttempts(context.db, entry);
    return operation(context, { entry, progress, attempts });
  });
}

/** Resumes the level's active attempt, or hides the gem anew. A finished level may be replayed. */
export function openAttempt(context, subscriptionId, level) {
  return runWithProgress(
    context,
    subscriptionId,
    async (context, { entry, progress, attempts }) => {
      assertLevelOpen(progress, level);
      const previous = attempts.find((attempt) => attempt.level === level);
      if (previous && getAttemptStatus(previous) === 'active') return presentAttempt(previous);

      const cells = listCandidateCells(getLevel(level));
      const gemCell = cells[randomInt(cells.length)];
      const attempt = { id: randomUUID(), ...entry, level, gemCell, dugCells: [] };
      await repository.upsertAttempt(context.db, attempt);
      return presentAttempt(attempt);
    },
  );
}

/** Digs one cell. Repeating a cell uses no dig, so a request can be retried. */
export function digCell(context, subscriptionId, attemptId, cellIndex) {
  return runWithProgress(
    context,
    subscriptionId,
    async (context, { entry, progress, attempts }) => {
      const attempt = attempts.find(({ id }) => id === attemptId);
      if (!attempt) throw gemHuntErrors.GEM_ATTEMPT_NOT_FOUND();
      if (attempt.dugCells.includes(cellIndex)) return presentAttempt(attempt);
      if (getAttemptStatus(attempt) !== 'active') throw gemHuntErrors.GEM_ATTEMPT_ENDED();
      assertLevelOpen(progress, attempt.level);
      if (!listCandidateCells(getLevel(attempt.level)).includes(cellIndex)) {
        throw gemHuntErrors.GEM_CELL_INVALID();
      }

      const updatedAttempt = { ...attempt, dugCells: [...attempt.dugCells, cellIndex] };
      await repository.upsertAttempt(context.db, updatedAttempt);
      if (cellIndex === attempt.gemCell && attempt.level > progress.gemsFound) {
        await repository.updateGemsFound(context.db, entry, attempt.level);
      }
      return presentAttempt(updatedAttempt);
    },
  );
}

export function pruneGemAttempts(context) {
  return repository.deleteAttemptsBefore(context.db, getCampaignId(context.clock.now()));
}
