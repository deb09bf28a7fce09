export const calls = {
    title: 'Calls',
    views: { Calls: 'Calls', Heard: 'Last Heard', Log: 'System Log' },
    kinds: { group: 'Group call', individual: 'Individual call' },
    emptyTitle: 'No active calls',
    emptyBody: 'A call shows here the moment it starts.',
    settingUp: 'Setting up',
    speaker: 'Speaker',
    caller: 'Caller',
    slotOnCarrier: (timeslot: number, carrier: number | null): string =>
        carrier === null ? `TS${timeslot}` : `TS${timeslot} on ${carrier}`,
    priority: (priority: number | string): string => `Priority ${priority}`,
    emergencyPriority: 'Emergency priority',
};
