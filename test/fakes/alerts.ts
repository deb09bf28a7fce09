/** Records what the app asks of the phone. `answer` is what the user says to the system's question. */
export function createFakeAlerts({ permission = 'granted', answer = 'granted', launchedBy = null } = {}) {
    const listeners = new Set();
    const fake = {
        permission,
        notified: [],
        informed: [],
        /** The ids of the notifications that are up. */
        showing: new Set(),
        timesAsked: 0,
        tap: (path) => listeners.forEach((listener) => listener(path)),

        async notify(emergency) {
            fake.notified.push(emergency);
            fake.showing.add(emergency.id);
        },
        async inform(notice) {
            fake.informed.push(notice);
            fake.showing.add(notice.id);
        },
        withdraw: async (id) => void fake.showing.delete(id),
        readPermission: async () => fake.permission,
        async askPermission() {
            fake.timesAsked += 1;
            fake.permission = answer;
        },
        onOpened(listener) {
            listeners.add(listener);
            if (launchedBy) listener(launchedBy);
            return () => void listeners.delete(listener);
        },
    };
    return fake;
}
