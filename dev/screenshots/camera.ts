import { writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { colors, radii } from '../../constants/theme';
import { text } from '../../test/browser/support/actions';

/** The screen, once it shows these words and has nothing left to load. */
export async function shoot(page: Page, words: string | RegExp): Promise<Buffer> {
  await text(page, words).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.mouse.move(0, 0);
  return page.screenshot({ animations: 'disabled' });
}

export async function sideBySide(easel: Page, screens: Buffer[]): Promise<Buffer> {
  const images = screens.map(
    (screen) => `<img src="data:image/png;base64,${screen.toString('base64')}">`,
  );
  await easel.setContent(`
    <style>
      main { display: flex; width: max-content; gap: 24px; padding: 24px; background: ${colors.line.DEFAULT} }
      img { border-radius: ${radii.sheet}px }
    </style>
    <main>${images.join('')}</main>`);
  return easel.getByRole('main').screenshot();
}

export async function save(name: string, picture: Buffer): Promise<void> {
  const path = `docs/images/${name}.png`;
  await writeFile(path, picture);
  console.log(path);
}
