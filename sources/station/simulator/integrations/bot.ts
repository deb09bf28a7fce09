import { partition } from 'es-toolkit';
import { valueAt } from '@/station/config/document/values';
import { BOT_EMERGENCY_KEY } from '@/station/integrations/writes';
import type { BotChat, EmergencyRelay } from '@/station/model/integrations';
import { StationError } from '@/station/model/stationError';
import type { SimulatedConfig } from '../config';
import type { SimulatedSettings, Surroundings } from './settings';

export interface SimulatedBot {
    verify(token?: string): string;
    findChats(token?: string): BotChat[];
    sendTest(chats: readonly number[], token?: string): { sent: number; failure: string | null };
}

const CHATS: BotChat[] = [
    { id: 1001, name: 'Operator' },
    { id: -1002, name: 'Station crew' },
];

export function emergencyRelayOf(config: SimulatedConfig): EmergencyRelay {
    if (valueAt(config.running(), BOT_EMERGENCY_KEY) !== false) return 'covered';
    return valueAt(config.values(), BOT_EMERGENCY_KEY) === false ? 'excluded' : 'needsRestart';
}

/** Any token of the right shape is a bot that two chats have written to. */
export function simulateBot(settings: SimulatedSettings, surroundings: Surroundings): SimulatedBot {
    function signIn(token = String(settings.inEffect('bot').bot_token)): void {
        if (!token) throw new StationError('refused', 'No token is set');
        if (!surroundings.hasInternet) throw new StationError('refused', 'request failed: error sending request');
        if (!/^\d+:[\w-]+$/.test(token)) throw new StationError('refused', 'Unauthorized');
    }

    return {
        verify(token) {
            signIn(token);
            return 'example_fake_bot';
        },
        findChats(token) {
            signIn(token);
            return CHATS;
        },
        sendTest(chats, token) {
            signIn(token);
            const [reached, missed] = partition(chats, (chat) => CHATS.some(({ id }) => id === chat));
            const failure = missed.map((chat) => `${chat}: Bad Request: chat not found`).join('; ') || null;
            if (reached.length === 0) throw new StationError('refused', failure ?? 'No chat is set');
            return { sent: reached.length, failure };
        },
    };
}
