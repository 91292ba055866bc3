import * as Linking from 'expo-linking';

/**
 * False when no app takes the link. It tries rather than asks, since `canOpenURL` says no to every
 * scheme that the build has not declared.
 */
export const openLink = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
