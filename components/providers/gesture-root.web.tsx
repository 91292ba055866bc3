// A browser handles its own gestures, and the library would bring Reanimated with it.
export { Fragment as GestureRoot } from 'react';
