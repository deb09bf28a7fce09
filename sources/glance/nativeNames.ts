/** Names that the native projects are generated with, and that the running app must therefore match. */
export const SCHEME = 'tetrode';
export const WIDGET_NAME = 'StationWidget';

export function linkTo(path: string): string {
    return `${SCHEME}:/${path}`;
}
