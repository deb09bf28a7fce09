/** Puts a memory network under conditions that a schedule can change. Each socket keeps its order, as TCP does. */
export function createWeather(network) {
    const calm = { latencyMs: 0, replyDelayMs: 0, duplicates: false, upgradesHang: false };
    const weather = { ...calm };
    const deadSockets = new WeakSet();
    const busyUntil = new WeakMap();

    network.conditions.carry = (leg, deliver, socket) => {
        if (leg === 'upgrade' && weather.upgradesHang) return;
        const delayMs = weather.latencyMs + (leg === 'reply' ? weather.replyDelayMs : 0);
        const times = leg === 'down' && weather.duplicates ? 2 : 1;
        const arrive = () => {
            for (let time = 0; time < times && !deadSockets.has(socket); time++) deliver();
        };
        // A fake timer costs far more than a microtask.
        if (delayMs === 0 && !(busyUntil.get(socket) >= performance.now())) return queueMicrotask(arrive);

        const dueAt = Math.max(performance.now() + delayMs, busyUntil.get(socket) ?? 0);
        if (socket) busyUntil.set(socket, dueAt);
        setTimeout(arrive, dueAt - performance.now());
    };

    const openSockets = () => network.sockets.filter((socket) => socket.isOpen);
    return {
        openSockets,
        change: (change) => Object.assign(weather, change),
        calm: () => Object.assign(weather, calm),
        leaveHalfOpen: () => openSockets().forEach((socket) => deadSockets.add(socket)),
    };
}
