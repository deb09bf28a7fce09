import { counted } from './counted';

export const whitelist = {
    title: 'Whitelist',
    access: 'Access',
    enforce: 'Enforce whitelist',
    admits: {
        everyone: 'Any radio can register',
        listed: 'Only listed radios can register',
        nobody: 'No radio can register',
    },
    keptOnPhone: 'While enforcement is off, this station holds no list. The entries are kept on this device.',
    needsEntry: 'Add a radio first: this station cannot enforce an empty list.',
    pending: {
        title: 'Restart pending',
        starts: 'Enforcement starts at the next restart.',
        ends: 'Enforcement ends at the next restart.',
    },
    add: {
        hint: 'Type one, or paste a list.',
        registered: 'Add all registered radios',
        unlisted: (count: number): string => `${counted(count, 'radio')} not listed yet`,
        done: (count: number): string => `Added ${counted(count, 'radio')}`,
        alreadyListed: 'Already on the whitelist.',
        notAnIssi: (text: string): string => `“${text}” is not an ISSI. Enter whole numbers from 1 to 16777215.`,
        ambiguous: (text: string): string =>
            `“${text}” could be one ISSI or several. Write each as plain digits, with a semicolon between them.`,
    },
    tooMany: (limit: number): string => `A whitelist holds at most ${counted(limit, 'radio')}.`,
    listed: (count: number): string => counted(count, 'listed radio'),
    emptyTitle: 'No radios listed',
    emptyBody: 'Add the radios that may use this station.',
    registered: 'Registered',
    remove: (issi: number): string => `Remove ${issi}`,
    unsaved: 'Applied, but not saved: the station could not write its config. The change is lost at its next restart.',
    questions: {
        add: { title: 'Add to the whitelist?', action: 'Add' },
        remove: { title: 'Remove from the whitelist?', action: 'Remove' },
        enforce: { title: 'Enforce the whitelist?', action: 'Enforce' },
        open: { title: 'Stop enforcing the whitelist?', action: 'Turn off' },
    },
    effects: {
        kicked: (count: number, radios: string): string => `${counted(count, 'radio')} will be kicked: ${radios}.`,
        barredAtRestart: (count: number, radios: string): string =>
            `${counted(count, 'registered radio')} will then be kept out: ${radios}.`,
        andMore: (radios: string, count: number): string => `${radios} and ${count} more`,
        opens: 'The cell will be open to everyone.',
        closes: 'The cell will be closed to everyone.',
        needsRestart: 'This takes effect only after a restart.',
    },
    radio: {
        label: 'Whitelisted',
        notEnforced: 'Enforcement is off, so any radio can register',
    },
};
