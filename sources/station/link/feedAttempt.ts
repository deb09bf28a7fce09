import type { Instant } from '@/station/model/identity';
import { LIMITS } from '@/station/model/limits';
import type { Network, Socket, SocketRequest } from '@/station/model/network';
import { StationError, type StationFault } from '@/station/model/stationError';
import type { DecodedFrame } from './frameRouter';

export interface Feed {
    network: Network;
    /** Signs in over HTTP, where a refusal can be read, and says how to open the socket. */
    prepare(): Promise<SocketRequest>;
    decode(text: string): DecodedFrame | null;
    /** Makes a quiet station say something. A station that never falls quiet needs none. */
    ping?: string;
}

export interface FeedAttempt {
    send(text: string): void;
    lastHeardAt(): Instant | null;
    /** Whether the feed fell silent unnoticed, as when the phone slept and its timers with it. */
    isOverdue(): boolean;
    stop(): void;
}

interface AttemptListener {
    online(): void;
    failed(problem: StationError): void;
}

const PING_EVERY_S = 3;
const GIVE_UP_AFTER_S = 8;

type Stage = 'signingIn' | 'upgrading' | 'awaitingSnapshot' | 'live';

const TIMEOUT_FAULTS: Record<Stage, StationFault> = {
    signingIn: 'noAnswer',
    upgrading: 'feedBlocked',
    awaitingSnapshot: 'silent',
    live: 'silent',
};

/** One socket, from sign-in until it fails or is stopped. It reports nothing after that. */
export function attemptFeed(feed: Feed, listener: AttemptListener): FeedAttempt {
    let stage: Stage = 'signingIn';
    let stopped = false;
    let socket: Socket | null = null;
    let lastHeardAt: Instant | null = null;
    let quietSeconds = 0;

    // Counting ticks, not comparing times, keeps this right when the phone's clock jumps.
    const watchdog = setInterval(() => {
        quietSeconds += 1;
        if (quietSeconds >= GIVE_UP_AFTER_S) fail(new StationError(TIMEOUT_FAULTS[stage]));
        else if (feed.ping && stage === 'live' && quietSeconds % PING_EVERY_S === 0) socket?.send(feed.ping);
    }, 1000);

    function enter(next: Stage): void {
        stage = next;
        quietSeconds = 0;
    }

    function stop(): void {
        if (stopped) return;
        stopped = true;
        clearInterval(watchdog);
        socket?.close();
    }

    function fail(error: unknown): void {
        if (stopped) return;
        stop();
        listener.failed(error instanceof StationError ? error : new StationError('unreachable'));
    }

    function received(text: string): void {
        if (stopped) return;
        if (text.length > LIMITS.frameCharacters) return fail(new StationError('tooLarge'));

        const frame = feed.decode(text);
        const wasLive = stage === 'live';
        if (!wasLive && frame?.type !== 'snapshot') return;

        enter('live');
        lastHeardAt = Date.now();
        frame?.deliver();
        if (!wasLive && !stopped) listener.online();
    }

    function upgrade(request: SocketRequest): void {
        if (stopped) return;
        enter('upgrading');
        socket = feed.network.openSocket(request, {
            opened: () => enter('awaitingSnapshot'),
            received,
            closed: () => fail(new StationError(stage === 'upgrading' ? 'feedBlocked' : 'unreachable')),
        });
    }

    feed.prepare().then(upgrade).catch(fail);

    return {
        send: (text) => socket?.send(text),
        lastHeardAt: () => lastHeardAt,
        isOverdue: () => lastHeardAt !== null && Date.now() - lastHeardAt > GIVE_UP_AFTER_S * 1000,
        stop,
    };
}
