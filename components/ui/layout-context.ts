import { createContext, useContext, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export const SidebarContext = createContext(false);
/** True on a screen that the sidebar leads straight to, which has no use for Back. */
export const ListedInSidebarContext = createContext(false);
export const OnNavyContext = createContext(false);
export const ContentStyleContext = createContext<ViewStyle>({});
/** The hero, when the header has no room for it and the screen's list starts with it. */
export const ListHeroContext = createContext<ReactNode>(null);

/** True when the desktop sidebar is showing beside this screen. */
export function useHasSidebar(): boolean {
  return useContext(SidebarContext);
}

/** The padding and column width for a list that scrolls inside `<Screen scroll={false}>`. */
export function useContentStyle(): ViewStyle {
  return useContext(ContentStyleContext);
}
