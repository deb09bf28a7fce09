import { createStore } from 'zustand/vanilla';
import type { StationCore } from '@/station/core';
import { joinStops, type Unsubscribe } from '@/station/model/events';
import type { Instant } from '@/station/model/identity';
import type { RfReport, SdrState, TxQuality } from '@/station/model/instruments';
import { isOnline } from '@/station/model/link';
import type { Readable } from '@/storage/readable';
import { keepPicture, type Picture, type PictureControls } from './picture';
import { extendTrail, type Trail, type TrailShape } from './trail';

/** The figures beside the plots, which change once a second. */
export interface Meters {
    feed: 'awaited' | 'live' | 'silent';
    lastFrameAt: Instant | null;
    quality: TxQuality | null;
    evmTrail: Trail;
    merTrail: Trail;
    /** `isJudged` marks a state that the app took from the flow of frames. */
    sdr: { state: SdrState; isJudged: boolean } | null;
}

export interface Scope extends PictureControls {
    picture: Readable<Picture>;
    meters: Readable<Meters>;
    /** All RF work happens between this call and that of its result. It serves one screen. */
    watch(): Unsubscribe;
}

/** What has come in on the present connection. */
interface Heard extends Pick<RfReport, 'quality' | 'sdrState'> {
    frameAt?: Instant;
    quietSeconds: number;
}

const SILENT_AFTER_S = 3;
/** Longer than the link takes to notice a dead network, which must not pass for a dead SDR. */
const DOWN_AFTER_S = 10;
const TREND: TrailShape = { stepMs: 3000, spanMs: 61_000 };
const IDLE: Meters = { feed: 'awaited', lastFrameAt: null, quality: null, evmTrail: [], merTrail: [], sdr: null };

function sdrOf(feed: Meters['feed'], { sdrState, quietSeconds }: Heard): Meters['sdr'] {
    if (sdrState && (feed === 'live' || sdrState === 'down')) return { state: sdrState, isJudged: false };
    if (feed === 'awaited') return null;
    if (feed === 'live') return { state: 'ok', isJudged: true };
    return { state: quietSeconds < DOWN_AFTER_S ? 'degraded' : 'down', isJudged: true };
}

function metersOf(before: Meters, heard: Heard): Meters {
    const { frameAt = null, quality = null } = heard;
    const flow = frameAt === null ? 'awaited' : 'live';
    const feed = heard.quietSeconds >= SILENT_AFTER_S ? 'silent' : flow;
    const current = feed === 'live' ? quality : null;
    return {
        feed,
        quality,
        lastFrameAt: frameAt,
        evmTrail: extendTrail(before.evmTrail, current?.evmPct ?? null, TREND),
        merTrail: extendTrail(before.merTrail, current?.merDb ?? null, TREND),
        sdr: sdrOf(feed, heard),
    };
}

export function createScope({ driver }: StationCore): Scope {
    const { picture, controls, draw, interrupt, wipe } = keepPicture();
    const meters = createStore(() => IDLE);
    let heard: Heard = { quietSeconds: 0 };
    let isDue = false;

    function publish(): void {
        isDue = false;
        meters.setState((before) => metersOf(before, heard), true);
    }

    function receive({ frame, ...figures }: RfReport): void {
        Object.assign(heard, figures, frame && { frameAt: Date.now(), quietSeconds: 0 });
        if (!frame) return;
        const { feed, quality } = meters.getState();
        if (feed !== 'live') interrupt();
        if (feed !== 'live' || (heard.quality && !quality)) isDue = true;
        draw(frame, isDue);
        if (isDue) publish();
    }

    /** While frames flow, the meters wait for the next one, so that both cost one render. */
    function tick(): void {
        if (!isOnline(driver.link)) return;
        heard.quietSeconds += 1;
        if (heard.quietSeconds >= SILENT_AFTER_S) publish();
        else isDue = true;
    }

    function forget(): void {
        heard = { quietSeconds: 0 };
        meters.setState(IDLE, true);
    }

    function watch(): Unsubscribe {
        const timer = setInterval(tick, 1000);
        const stopListening = joinStops([driver.instruments.watchRf(receive), driver.events.on('snapshot', forget)]);
        return () => {
            clearInterval(timer);
            stopListening();
            forget();
            wipe();
        };
    }

    return { ...controls, picture, meters, watch };
}
