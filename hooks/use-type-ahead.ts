import { useRef, type KeyboardEventHandler } from 'react';

const NEW_WORD_AFTER_MS = 800;

/** A key handler that picks as a browser's own select does: "m" for Math, "10" for Grade 10. */
export function useTypeAhead<Option extends { label: string }>(
  options: readonly Option[],
  onPick: (option: Option) => void,
): KeyboardEventHandler {
  const last = useRef({ typed: '', at: 0 });
  return ({ key, timeStamp, ctrlKey, metaKey, altKey }) => {
    if (!/^\w$/.test(key) || ctrlKey || metaKey || altKey) return;
    const carriesOn = timeStamp - last.current.at < NEW_WORD_AFTER_MS;
    const typed = (carriesOn ? last.current.typed : '') + key.toLowerCase();
    last.current = { typed, at: timeStamp };
    const match = options.find(({ label }) => ` ${label.toLowerCase()}`.includes(` ${typed}`));
    if (match) onPick(match);
  };
}
