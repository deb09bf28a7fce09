export const settings = {
    title: 'Settings',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    storage: {
        title: 'Storage',
        usedBy: (station: string): string => `Used by ${station}`,
        roughly: (size: string): string => `about ${size}`,
        kilobytes: 'kB',
        megabytes: 'MB',
        clear: 'Clear history',
        question: (station: string): string => `Clear the history of ${station}?`,
        consequence:
            'Messages, last heard, past emergencies and the health timeline are removed from this device. Open emergencies, names, profiles and saved configs stay.',
        done: 'History cleared',
    },
    about: {
        title: 'About',
        version: 'Version',
        privacy: 'Privacy',
        promise:
            'Tetrode has no account and collects nothing. It talks only to the stations that you add, and everything that it keeps stays on this device.',
    },
    licences: { title: 'Open-source licences' },
};
