/** Every screen and what it is opened with. Links supply text, so a screen checks its own parameters. */
export type RouteParams = {
    Dashboard: undefined;
    Emergencies: undefined;
    Health: undefined;
    Rf: undefined;
    Radios: undefined;
    Radio: { issi: string };
    Whitelist: undefined;
    Calls: undefined;
    Heard: undefined;
    Log: undefined;
    Messages: undefined;
    Conversation: { issi: string };
    Broadcasts: undefined;
    StationMenu: undefined;
    Config: undefined;
    ConfigProfiles: undefined;
    ConfigHistory: undefined;
    Maintenance: undefined;
    Integrations: undefined;
    Integration: { kind: string };
    Stations: undefined;
    AddStation: undefined;
    EditStation: { id: string };
    Settings: undefined;
    Licences: undefined;
};

export type RouteName = keyof RouteParams;

/** Each section's first screen: a tab on phones, and a group in the sidebar on tablets. */
export const SECTION_ROOTS = {
    overview: 'Dashboard',
    radios: 'Radios',
    activity: 'Calls',
    messages: 'Messages',
    station: 'StationMenu',
} as const satisfies Record<string, RouteName>;

export type Section = keyof typeof SECTION_ROOTS;
export const SECTIONS = Object.keys(SECTION_ROOTS) as Section[];

/** These replace the whole stack and keep the tab bar. Any other screen is pushed over it. */
const TOP_LEVEL: readonly RouteName[] = [...Object.values(SECTION_ROOTS), 'Heard', 'Log'];

export function isTopLevel(name: RouteName): boolean {
    return TOP_LEVEL.includes(name);
}
