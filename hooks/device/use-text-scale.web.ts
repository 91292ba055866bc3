import { useState } from 'react';

const USUAL_REM_PX = 16;

const readTextScale = (): number =>
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM_PX;

/** In a browser `fontScale` is always 1, and the chosen text size is the root's font size. */
export function useTextScale(): number {
  const [scale] = useState(readTextScale);
  return scale;
}
