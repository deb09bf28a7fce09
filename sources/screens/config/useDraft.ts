import { isEqual } from 'es-toolkit';
import { createContext, useContext, useRef } from 'react';
import { useLive } from '@/hooks/useLive';
import type { Draft, FormState } from '@/station/config/form/draft';

export const DraftContext = createContext<Draft | null>(null);

const NO_FORM: FormState = { written: {}, values: {}, entries: new Map(), problems: [] };

export function useDraft(): Draft {
    const draft = useContext(DraftContext);
    if (!draft) throw new Error('useDraft needs a DraftContext');
    return draft;
}

/** Follows a part of the form, so that a keystroke redraws only what it changes. */
export function useFormPart<Part>(select: (form: FormState) => Part): Part {
    const last = useRef<{ part: Part }>(null);
    return useLive(useDraft(), ({ form }) => {
        const part = select(form ?? NO_FORM);
        if (!last.current || !isEqual(last.current.part, part)) last.current = { part };
        return last.current.part;
    });
}
