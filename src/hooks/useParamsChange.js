import { useState } from 'react';

/** Calls `onChange(params)` during the render in which a scan or a link replaces a route's params. */
export function useParamsChange(params, onChange) {
  const [previousParams, setPreviousParams] = useState(params);
  if (params === previousParams) return;
  setPreviousParams(params);
  onChange(params ?? {});
}
