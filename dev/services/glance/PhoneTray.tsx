import { useState, type CSSProperties, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { darkPalette } from '@/theme/palettes';
import { ActivityCard, NoticeCard, WidgetCard } from './cards';
import { surfaces } from './surfaces';

/** Folded, it is only a phone's home bar. A followed call shows by itself, and the bar unfolds the rest. */
export function PhoneTray(): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const call = useStore(surfaces, (state) => state.call);
    return (
        <aside aria-label="Outside the app">
            {(isOpen || call) && (
                <div style={styles.tray}>
                    {call && <ActivityCard face={call} />}
                    {isOpen && <WidgetCard />}
                    {isOpen && <NoticeCard />}
                </div>
            )}
            <button
                title="Home Screen"
                aria-label="Home Screen"
                aria-expanded={isOpen}
                onClick={() => setIsOpen(!isOpen)}
                style={styles.homeBar}
            />
        </aside>
    );
}

const styles = {
    tray: {
        display: 'flex',
        flexWrap: 'wrap',
        justifyContent: 'center',
        alignItems: 'center',
        gap: 8,
        padding: '8px 12px 16px',
        background: 'black',
    },
    homeBar: {
        position: 'fixed',
        bottom: 0,
        left: 'calc(50% - 56px)',
        width: 112,
        height: 12,
        padding: 4,
        border: 0,
        borderRadius: 6,
        background: `${darkPalette.tones.neutral.solid} content-box`,
        cursor: 'pointer',
    },
} satisfies Record<string, CSSProperties>;
