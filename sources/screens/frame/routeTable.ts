import { createContext, type ComponentType } from 'react';
import type { GlyphName } from '@/components/Glyph';
import type { RouteName, RouteParams, Section } from '@/hooks/routeParams';
import type { Tone } from '@/theme/palettes';

export interface MenuEntry {
    icon: GlyphName;
    tone: Tone;
    /** A count to show on the entry and on its section's tab. */
    useBadge?(): number;
}

export interface RouteDefinition<Params> {
    /** Also the `tetrode://` deep link. */
    path: string;
    title: string;
    section: Section;
    /** Gets the route's parameters as its props. */
    screen: ComponentType<Params extends undefined ? object : Params>;
    /** Lists the screen in the sidebar. */
    menu?: MenuEntry;
    /** The screen works with no station open, and outlives a change of station. */
    standalone?: boolean;
}

export type RouteTable = { [Name in RouteName]: RouteDefinition<RouteParams[Name]> };

export type Route = RouteDefinition<undefined> & { name: RouteName };

/** Every route, for the menus that list them. */
export const RoutesContext = createContext<readonly Route[]>([]);
