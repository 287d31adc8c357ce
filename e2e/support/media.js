/** Lists the page's media elements as `{fileName, isPaused, positionSec}`. */
export function listMediaElements(page) {
  return page.locator('video').evaluateAll((elements) =>
    elements.map(({ currentSrc, paused, currentTime }) => ({
      fileName: currentSrc.split('/').at(-1),
      isPaused: paused,
      positionSec: currentTime,
    })),
  );
}

/** Lists the files that are playing and have advanced beyond `minPositionSec`. */
export async function listPlayingFiles(page, minPositionSec = 0.5) {
  return (await listMediaElements(page))
    .filter(({ isPaused, positionSec }) => !isPaused && positionSec > minPositionSec)
    .map(({ fileName }) => fileName);
}
