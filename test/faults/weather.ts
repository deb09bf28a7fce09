/** Puts a memory network under conditions that a schedule can change. Each socket keeps its order, as TCP does. */
export function createWeather(network) {
    const calm = { latencyMs: 0, replyDelayMs: 0, duplicates: false, upgradesHang: false };
    const weather = { ...calm };
    const deadSockets = new WeakSet();
    const busyUntil = new WeakMap();

    network.conditions.carry = (leg, deliver, socket) => {
        if (leg === 'upgrade' && weather.upgradesHang) return;
        let dueAt = performance.now() + weather.latencyMs + (leg === 'reply' ? weather.replyDelayMs : 0);
        if (socket) {
            dueAt = Math.max(dueAt, busyUntil.get(socket) ?? 0);
            busyUntil.set(socket, dueAt);
        }
        const times = leg === 'down' && weather.duplicates ? 2 : 1;
        setTimeout(() => {
            for (let time = 0; time < times && !deadSockets.has(socket); time++) deliver();
        }, dueAt - performance.now());
    };

    const openSockets = () => network.sockets.filter((socket) => socket.isOpen);
    return {
        openSockets,
        change: (change) => Object.assign(weather, change),
        calm: () => Object.assign(weather, calm),
        leaveHalfOpen: () => openSockets().forEach((socket) => deadSockets.add(socket)),
    };
}
