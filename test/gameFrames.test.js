import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle, makeMutable, withTiming } from 'react-native-reanimated';
import { ChinloneGame } from '../src/screens/arcade/chinlone/ChinloneGame';
import { PairsGame } from '../src/screens/arcade/pairs/PairsGame';
import { StackGame } from '../src/screens/arcade/stack/StackGame';
import { STAGE_HEIGHT, STAGE_WIDTH } from '../src/screens/arcade/stageSize';
import { PrizeWheel } from '../src/screens/wheel/PrizeWheel';
import { advanceTime } from './support/renderApp';

const FRAME_MS = 17;
const FRAME_COUNT = 12;

const onRender = jest.fn();

function renderProfiled(element) {
  render(
    <Profiler id="game" onRender={onRender}>
      {element}
    </Profiler>,
  );
}

function startGame(Game) {
  renderProfiled(<Game isRunning onScore={jest.fn()} onGameOver={jest.fn()} />);
  const layout = { width: STAGE_WIDTH, height: STAGE_HEIGHT };
  fireEvent(screen.getByTestId('game-area'), 'layout', { nativeEvent: { layout } });
}

function readAnimatedStyles() {
  const views = screen.root.findAll(
    (node) => typeof node.type === 'string' && node.props.jestAnimatedStyle,
  );
  return JSON.stringify(views.map(getAnimatedStyle));
}

/** Advances FRAME_COUNT frames, and counts the distinct pictures and the React renders in them. */
async function measureFrames() {
  await advanceTime(4 * FRAME_MS);
  onRender.mockClear();
  const pictures = new Set();
  for (let frame = 0; frame < FRAME_COUNT; frame += 1) {
    await advanceTime(FRAME_MS);
    pictures.add(readAnimatedStyles());
  }
  return { pictureCount: pictures.size, renderCount: onRender.mock.calls.length };
}

const MOTION_WITHOUT_RENDER = { pictureCount: FRAME_COUNT, renderCount: 0 };

test.each([
  ['the sliding block of Stack', StackGame],
  ['the time bar of Pairs', PairsGame],
])('a frame of %s causes no React render', async (description, Game) => {
  startGame(Game);

  expect(await measureFrames()).toEqual(MOTION_WITHOUT_RENDER);
});

test('a frame of the flying chinlone ball causes no React render', async () => {
  startGame(ChinloneGame);

  fireEvent(screen.getByRole('button'), 'responderGrant', {
    nativeEvent: { locationX: 160, locationY: 300 },
  });

  expect(await measureFrames()).toEqual(MOTION_WITHOUT_RENDER);
});

test('a frame of the turning wheel causes no React render', async () => {
  const angle = makeMutable(0);
  renderProfiled(<PrizeWheel segments={[{ dataMB: 20 }, { voiceMin: 5 }]} angle={angle} />);

  angle.set(withTiming(720, { duration: 2000 }));

  expect(await measureFrames()).toEqual(MOTION_WITHOUT_RENDER);
});
