import { brand } from '../../theme';
import { Artwork } from './Artwork';
import { buildStroke, drawCircle, drawSparkle } from './shapes';

const COIN_LAYERS = [
  [drawCircle(50, 53, 46), brand.darkGold],
  [drawCircle(50, 47, 46), brand.gold],
  buildStroke(drawCircle(50, 47, 33), brand.darkGold, 5),
  [drawSparkle(50, 47, 24), brand.darkGold],
];

export function Coin({ size }) {
  return <Artwork layers={COIN_LAYERS} size={size} />;
}
