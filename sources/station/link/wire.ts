import type { DriverSetup } from '@/station/model/driver';
import type { Emit, StationEvents } from '@/station/model/events';
import { requireOnline } from '@/station/model/link';
import type { SocketRequest } from '@/station/model/network';
import { StationError } from '@/station/model/stationError';
import { limitCounts } from './countLimits';
import { createFrameRouter, type FrameFormat, type Frames, type FrameSchemas } from './frameRouter';
import { createEventHub } from './listeners';
import { createSocketLink, type SocketLink } from './socketLink';
import { createStationApi, type SignedSend, type StationApi } from './stationApi';

/** What each part of a network driver works with. */
export interface Wire<Schemas extends FrameSchemas> extends Pick<DriverSetup, 'access' | 'records' | 'lifetime'> {
    link: SocketLink;
    frames: Frames<Schemas>;
    /** Rejects at once while the link is down. */
    api: StationApi;
    events: StationEvents;
    emit: Emit;
}

interface WireProtocol<Schemas extends FrameSchemas> {
    format: FrameFormat<Schemas>;
    send: SignedSend;
    /** Runs before each connection, with an API that works while the link is still down. */
    prepare(api: StationApi): Promise<SocketRequest>;
    ping?: string;
}

export function createWire<Schemas extends FrameSchemas>(
    { network, access, records, lifetime }: DriverSetup,
    { format, send, prepare, ping }: WireProtocol<Schemas>,
): Wire<Schemas> {
    const frames = createFrameRouter(format);
    const { events, emit } = createEventHub();
    const feed = { network, prepare: () => prepare(createStationApi(send)), decode: frames.decode, ping };
    const link = createSocketLink(feed, lifetime);

    return {
        access,
        records,
        lifetime,
        link,
        frames,
        events,
        emit: limitCounts(emit, () => link.drop(new StationError('tooManyRadios'))),
        // A rejected command leaves a working feed alone: it may yet bring an emergency.
        api: createStationApi(async (request) => {
            requireOnline(link);
            return send(request);
        }),
    };
}
