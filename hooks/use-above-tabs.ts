import { useSegments } from 'expo-router';

/**
 * True on a page that covers the tabs. From there a tab is reached by dismissing: navigating would
 * stack up a second set of tabs, without what was typed in the first.
 */
export const useAboveTabs = (): boolean => !useSegments().some((segment) => segment === '(tabs)');
