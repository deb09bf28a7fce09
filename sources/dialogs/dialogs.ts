import { createContext, useContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { words } from '@/text';

export interface Confirmation {
    title: string;
    /** What will really happen. */
    message: string;
    action: string;
    cancel?: string;
    destructive?: boolean;
    /** A word that must be typed first. */
    typeToConfirm?: string;
}

export interface Prompt {
    title: string;
    message?: string;
    label: string;
    initial?: string;
    action: string;
    maxLength: number;
    /** Gives what is wrong, which keeps the prompt open with its text, or null once it is done. */
    submit(text: string): Promise<string | null>;
}

export interface Sheet<Result> {
    title: string;
    render(close: (result?: Result) => void): ReactNode;
}

export type Request =
    | { kind: 'confirm'; confirmation: Confirmation }
    | { kind: 'prompt'; prompt: Prompt }
    | { kind: 'sheet'; sheet: Sheet<unknown> };

export type Layer = Request & {
    id: number;
    /** What to ask before it is dismissed, while that would lose something. */
    guard: Confirmation | null;
    /** Hidden, with what was typed still in it. */
    isAside: boolean;
    setGuard(guard: Confirmation | null): void;
    close(result?: unknown): void;
};

export interface Toast {
    id: number;
    message: string;
    tone: 'good' | 'danger' | 'neutral';
}

export interface Dialogs {
    confirm(confirmation: Confirmation): Promise<boolean>;
    /** Asks whether unsaved edits may go. */
    confirmDiscard(): Promise<boolean>;
    /** Gives whether the text was submitted. */
    prompt(prompt: Prompt): Promise<boolean>;
    /** Gives undefined when it is dismissed. */
    sheet<Result = void>(sheet: Sheet<Result>): Promise<Result | undefined>;
    toast(message: string, tone?: Toast['tone']): void;
    dismissAll(): void;
    /** Clears the screen for something urgent. A dialog with something to lose waits for `bringBack`. */
    makeWay(): void;
    bringBack(): void;
}

export interface DialogStack extends Dialogs {
    layers: StoreApi<readonly Layer[]>;
    currentToast: StoreApi<Toast | null>;
}

export const DISCARD: Confirmation = { ...words.common.discard, destructive: true };

export function createDialogStack(): DialogStack {
    const layers = createStore<readonly Layer[]>(() => []);
    const currentToast = createStore<Toast | null>(() => null);
    let lastId = 0;

    function update(id: number, change: Partial<Pick<Layer, 'guard' | 'isAside'>>): void {
        layers.setState((open) => open.map((layer) => (layer.id === id ? { ...layer, ...change } : layer)), true);
    }

    function present<Result>(request: Request): Promise<Result | undefined> {
        return new Promise((resolve) => {
            const id = ++lastId;
            const close = (result?: unknown): void => {
                layers.setState((open) => open.filter((layer) => layer.id !== id), true);
                resolve(result as Result | undefined);
            };
            const setGuard = (guard: Layer['guard']): void => update(id, { guard });
            const layer = { ...request, id, guard: null, isAside: false, setGuard, close };
            layers.setState((open) => [...open, layer], true);
        });
    }

    async function confirm(confirmation: Confirmation): Promise<boolean> {
        return (await present({ kind: 'confirm', confirmation })) === true;
    }

    return {
        layers,
        currentToast,
        confirm,
        confirmDiscard: () => confirm(DISCARD),
        prompt: async (prompt) => (await present({ kind: 'prompt', prompt })) === true,
        sheet: (sheet) => present({ kind: 'sheet', sheet }),
        toast: (message, tone = 'good') => currentToast.setState({ id: ++lastId, message, tone }, true),
        dismissAll: () => layers.getState().forEach((layer) => layer.close()),
        makeWay: () =>
            layers.getState().forEach(({ id, guard, close }) => (guard ? update(id, { isAside: true }) : close())),
        bringBack: () => layers.getState().forEach(({ id }) => update(id, { isAside: false })),
    };
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
    const dialogs = useContext(DialogsContext);
    if (!dialogs) throw new Error('useDialogs needs a DialogsContext');
    return dialogs;
}
