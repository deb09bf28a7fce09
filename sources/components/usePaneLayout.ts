import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

const SPLIT_FROM = 700;

export interface PaneLayout {
    hasSidebar: boolean;
    sidebarWidth: number;
    contentWidth: number;
    /** Whether two panes or plots fit side by side. */
    isRoomy: boolean;
}

export function usePaneLayout(): PaneLayout {
    const { width } = useWindowDimensions();
    const hasSidebar = width >= SPLIT_FROM;
    const sidebarWidth = hasSidebar ? clamp(Math.round(width * 0.28), 280, 360) : 0;
    const contentWidth = width - sidebarWidth;
    return { hasSidebar, sidebarWidth, contentWidth, isRoomy: contentWidth >= SPLIT_FROM };
}
