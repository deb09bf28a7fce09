import { createContext, useContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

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

export type Layer = Request & { id: number; close(result?: unknown): void };

export interface Toast {
    id: number;
    message: string;
    tone: 'good' | 'danger' | 'neutral';
}

export interface Dialogs {
    confirm(confirmation: Confirmation): Promise<boolean>;
    /** Gives whether the text was submitted. */
    prompt(prompt: Prompt): Promise<boolean>;
    /** Gives undefined when it is dismissed. */
    sheet<Result = void>(sheet: Sheet<Result>): Promise<Result | undefined>;
    toast(message: string, tone?: Toast['tone']): void;
    dismissAll(): void;
}

export interface DialogStack extends Dialogs {
    layers: StoreApi<readonly Layer[]>;
    currentToast: StoreApi<Toast | null>;
}

export function createDialogStack(): DialogStack {
    const layers = createStore<readonly Layer[]>(() => []);
    const currentToast = createStore<Toast | null>(() => null);
    let lastId = 0;

    function present<Result>(request: Request): Promise<Result | undefined> {
        return new Promise((resolve) => {
            const id = ++lastId;
            const close = (result?: unknown): void => {
                layers.setState((open) => open.filter((layer) => layer.id !== id), true);
                resolve(result as Result | undefined);
            };
            layers.setState((open) => [...open, { ...request, id, close }], true);
        });
    }

    return {
        layers,
        currentToast,
        confirm: async (confirmation) => (await present({ kind: 'confirm', confirmation })) === true,
        prompt: async (prompt) => (await present({ kind: 'prompt', prompt })) === true,
        sheet: (sheet) => present({ kind: 'sheet', sheet }),
        toast: (message, tone = 'good') => currentToast.setState({ id: ++lastId, message, tone }, true),
        dismissAll: () => layers.getState().forEach((layer) => layer.close()),
    };
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
    const dialogs = useContext(DialogsContext);
    if (!dialogs) throw new Error('useDialogs needs a DialogsContext');
    return dialogs;
}
