import Svg, { Path } from 'react-native-svg';

const PATHS = {
  play: 'M8 5v14l11-7z',
  pause: 'M7 5h2.5v14H7zM14.5 5H17v14h-2.5z',
  previous: 'M19 6v12l-9.5-6zM5 6h.5v12H5z',
  next: 'M5 6v12l9.5-6zM18.5 6h.5v12h-.5z',
};

/** A solid playback symbol. Feather's outlines of these are hard to read at small sizes. */
export function TransportIcon({ name, size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={PATHS[name]} fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}
