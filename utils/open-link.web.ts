import * as Linking from 'expo-linking';

/**
 * A page opens in a new tab, so that the app stays where it was. A browser never says whether
 * another app took a link, so an app's own scheme counts as not opened.
 */
export async function openLink(url: string): Promise<boolean> {
  if (/^https?:/.test(url)) window.open(url, '_blank', 'noopener');
  else if (/^(tel|mailto):/.test(url)) await Linking.openURL(url);
  else return false;
  return true;
}
