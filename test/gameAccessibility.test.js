import { fireEvent, render, screen } from '@testing-library/react-native';
import { i18n } from '../src/i18n';
import { ChinloneGame } from '../src/screens/arcade/chinlone/ChinloneGame';
import { PairsGame } from '../src/screens/arcade/pairs/PairsGame';
import { StackGame } from '../src/screens/arcade/stack/StackGame';
import { STAGE_HEIGHT, STAGE_WIDTH } from '../src/screens/arcade/stageSize';
import { advanceTime } from './support/renderApp';

beforeAll(() => i18n.changeLanguage('en'));

function startGame(Game) {
  render(<Game isRunning onScore={jest.fn()} onGameOver={jest.fn()} />);
  const layout = { width: STAGE_WIDTH, height: STAGE_HEIGHT };
  fireEvent(screen.getByTestId('game-area'), 'layout', { nativeEvent: { layout } });
}

async function activateStage() {
  fireEvent(screen.getByRole('button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime(100);
}

test('a screen reader drops a block and reads the height of the tower', async () => {
  startGame(StackGame);
  await advanceTime(500);

  await activateStage();

  expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: /^The tower has 2 floors/ });
});

test('a screen reader kicks the chinlone ball without aiming', async () => {
  startGame(ChinloneGame);
  await advanceTime(100);

  await activateStage();

  expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: 'The ball is in the air' });
});

test('a screen reader reads the remaining time of Pairs', async () => {
  startGame(PairsGame);

  await advanceTime(11_000);

  expect(screen.getByLabelText('Up to 50 seconds left')).toBeOnTheScreen();
});
