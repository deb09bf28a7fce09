import { counted } from './counted';

export const maintenance = {
    cutCalls: {
        none: 'No calls are active.',
        some: (count: number, calls: string): string => `This cuts ${counted(count, 'active call')}: ${calls}.`,
        between: (caller: string, peer: string): string => `${caller} to ${peer}`,
    },
    restart: {
        action: 'Restart',
        later: 'Later',
        title: 'Restart the station?',
        message: 'The cell goes off the air until the station is back, and every radio must register again.',
    },
};
