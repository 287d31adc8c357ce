import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is undefined until the view that gets `onLayout` is laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState();
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
