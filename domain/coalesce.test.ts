import { expect, test, vi } from 'vitest';
import { coalesce } from './coalesce';

test('calls made during a run share one more run', async () => {
  const work = vi.fn(async () => {});
  const wake = coalesce(work);
  let during: Promise<void>[] = [];
  work.mockImplementationOnce(async () => void (during = [wake(), wake(), wake()]));

  await wake();
  await Promise.all(during);
  expect(work).toHaveBeenCalledTimes(2);
});

test('a failed run does not stop the next', async () => {
  const wake = coalesce(vi.fn(async () => {}).mockRejectedValueOnce(new Error('Failed')));
  await expect(wake()).rejects.toThrow('Failed');
  await expect(wake()).resolves.toBeUndefined();
});
