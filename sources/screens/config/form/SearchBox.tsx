import { startTransition, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { FilterBox } from '@/components/FilterBox';
import { words } from '@/text';

const SEARCH_AFTER_MS = 120;

interface SearchBoxProps {
    query: string;
    onSearch(query: string): void;
}

/** Holds what is typed itself, so that a keystroke never waits for the fields that it finds. */
export function SearchBox({ query, onSearch }: SearchBoxProps): ReactNode {
    const [typed, setTyped] = useState<string | null>(null);
    const search = useEffectEvent((sought: string) =>
        startTransition(() => {
            onSearch(sought);
            setTyped((latest) => (latest === sought ? null : latest));
        }),
    );
    useEffect(() => {
        if (typed === null) return;
        const timer = setTimeout(() => search(typed), SEARCH_AFTER_MS);
        return () => clearTimeout(timer);
    }, [typed]);

    return <FilterBox label={words.config.form.search} value={typed ?? query} onChange={setTyped} />;
}
