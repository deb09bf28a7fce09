import { StationError } from '@/station/model/stationError';
import type { WifiChange, WifiNetwork, WifiState } from '@/station/model/wifi';

export interface SimulatedWifi {
    /** The networks in range. One with no `password` takes any that is long enough. */
    inRange: AccessPoint[];
    read(): WifiState;
    scan(): WifiNetwork[];
    apply(change: WifiChange): void;
}

interface AccessPoint extends Omit<WifiNetwork, 'connected'> {
    ipAddress: string;
    hidden?: boolean;
    password?: string;
}

const SHORTEST_PASSWORD = 8;

function refuse(reason: string): never {
    throw new StationError('refused', reason);
}

function admits({ secured, password }: AccessPoint, given: string): boolean {
    return !secured || (password === undefined ? given.length >= SHORTEST_PASSWORD : given === password);
}

export function simulateWifi(): SimulatedWifi {
    const inRange: AccessPoint[] = [
        { ssid: 'ExampleShack', signal: 78, secured: true, ipAddress: '192.0.2.10' },
        { ssid: 'ExampleField', signal: 54, secured: true, ipAddress: '198.51.100.10' },
        { ssid: 'ExampleHidden', signal: 47, secured: true, ipAddress: '198.51.100.74', hidden: true },
        { ssid: 'Example Guest', signal: 31, secured: false, ipAddress: '203.0.113.10' },
    ];
    const saved = new Map<string, string>();
    let everSaved = 0;
    let radioOn = true;
    let joined = inRange[0];

    const isSaved = (ssid: string): boolean => [...saved.values()].includes(ssid);
    const savedName = (id: string): string => saved.get(id) ?? refuse('unknown connection.');

    function remember(ssid: string): void {
        if (!isSaved(ssid)) saved.set(`00000000-0000-4000-8000-${String(++everSaved).padStart(12, '0')}`, ssid);
    }

    function find(ssid: string, evenHidden: boolean): AccessPoint {
        const found = radioOn && inRange.find((point) => point.ssid === ssid && (evenHidden || !point.hidden));
        return found || refuse(`No network with SSID '${ssid}' found.`);
    }

    function apply(change: WifiChange): void {
        if (change.action === 'join') {
            const point = find(change.ssid, change.hidden);
            if (!admits(point, change.password)) {
                refuse('Connection activation failed: Secrets were required, but not provided.');
            }
            remember(point.ssid);
            joined = point;
        } else if (change.action === 'rejoin') {
            joined = find(savedName(change.id), true);
        } else if (change.action === 'forget') {
            if (savedName(change.id) === joined?.ssid) joined = undefined;
            saved.delete(change.id);
        } else if (change.action === 'radio') {
            radioOn = change.on;
            joined = radioOn ? (joined ?? inRange.find(({ ssid }) => isSaved(ssid))) : undefined;
        } else {
            joined = undefined;
        }
    }

    inRange.slice(0, 2).forEach(({ ssid }) => remember(ssid));

    return {
        inRange,
        apply,
        read: () => ({
            radioOn,
            joined: joined ? { name: joined.ssid, signal: joined.signal, ipAddress: joined.ipAddress } : null,
            saved: [...saved].map(([id, name]) => ({ id, name, connected: name === joined?.ssid })),
        }),
        scan: () =>
            inRange
                .filter((point) => radioOn && (!point.hidden || point === joined))
                .map(({ ssid, signal, secured }) => ({ ssid, signal, secured, connected: ssid === joined?.ssid })),
    };
}
