import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { INKS } from '@/device/glance/inks';
import type { CallFace } from '@/glance/callFace';
import { widgetFace } from '@/glance/widgetFace';
import { words } from '@/text';
import { formatTimer } from '@/text/format';
import { surfaces } from './surfaces';

const ink = INKS.dark;

function useNow(): number {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), 1000);
        return () => clearInterval(timer);
    }, []);
    return now;
}

function Lines({ title, body, size = 15 }: { title: string; body: string; size?: number }): ReactNode {
    return (
        <div style={styles.lines}>
            <div style={{ ...styles.strong, fontSize: size }}>{title}</div>
            {body}
        </div>
    );
}

export function ActivityCard({ face }: { face: CallFace }): ReactNode {
    const now = useNow();
    return (
        <section
            aria-label="Live Activity"
            style={{ ...styles.card, color: now < face.staleAt ? ink.text : ink.secondary }}
        >
            <Lines title={face.title} body={`${face.speaker}\n${face.note}`} />
            <span role="timer" style={styles.timer}>
                {formatTimer(now - face.startedAt)}
            </span>
        </section>
    );
}

export function WidgetCard(): ReactNode {
    const summary = useStore(surfaces, (state) => state.summary);
    const { title, headline, detail, figures, age, isEmergency, isStale } = widgetFace(summary, useNow());
    const look = isEmergency ? { background: ink.alarm } : isStale && { color: ink.secondary };
    return (
        <section aria-label="Widget" style={{ ...styles.card, flexWrap: 'wrap', ...look }}>
            <div style={{ ...styles.strong, ...styles.across }}>{title}</div>
            {isEmergency || !age ? (
                <Lines title={headline} body={detail} size={22} />
            ) : (
                figures.map(({ label, value }) => <Lines key={label} title={value} body={label} size={22} />)
            )}
            <small style={styles.across}>{age?.stamp}</small>
        </section>
    );
}

export function NoticeCard(): ReactNode {
    const { watching, warning, stopWatching } = useStore(surfaces);
    const notice = warning ?? watching;
    if (!notice) return null;
    return (
        <section aria-label="Notification" style={styles.card}>
            <Lines {...notice} />
            <button onClick={stopWatching} style={styles.action}>
                {words.glance.watching.stop}
            </button>
        </section>
    );
}

const styles = {
    card: {
        display: 'flex',
        alignItems: 'center',
        gap: 8,
        boxSizing: 'border-box',
        width: 366,
        maxWidth: '100%',
        padding: '12px 16px',
        borderRadius: 18,
        font: '13px IBMPlexSans_400Regular',
        color: ink.text,
        background: ink.card,
    },
    lines: { flex: 'auto', minWidth: 0, whiteSpace: 'pre-line' },
    across: { width: '100%' },
    strong: { fontFamily: 'IBMPlexSans_600SemiBold' },
    timer: { font: '24px IBMPlexMono_600SemiBold' },
    action: { minWidth: 44, minHeight: 44, border: 0, font: 'inherit', color: ink.brand, background: 'none' },
} satisfies Record<string, CSSProperties>;
