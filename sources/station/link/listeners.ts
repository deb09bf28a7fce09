import type { Emit, EventOf, StationEvent, StationEvents, Unsubscribe } from '@/station/model/events';

export interface Listeners<Payloads> {
    on<Topic extends keyof Payloads>(topic: Topic, listener: (payload: Payloads[Topic]) => void): Unsubscribe;
    has(topic: keyof Payloads): boolean;
    tell<Topic extends keyof Payloads>(topic: Topic, payload: Payloads[Topic]): void;
}

export function createListeners<Payloads>(): Listeners<Payloads> {
    const byTopic = new Map<keyof Payloads, Set<(payload: never) => void>>();
    return {
        on(topic, listener) {
            const listeners = byTopic.get(topic) ?? new Set();
            byTopic.set(topic, listeners.add(listener));
            return () => void listeners.delete(listener);
        },
        has: (topic) => Boolean(byTopic.get(topic)?.size),
        tell(topic, payload) {
            for (const listener of byTopic.get(topic) ?? []) {
                try {
                    listener(payload as never);
                } catch (error) {
                    // A fault in, say, a widget must not keep an emergency from the listeners after it.
                    console.error(error);
                }
            }
        },
    };
}

export function createEventHub(): { events: StationEvents; emit: Emit } {
    const byType = createListeners<{ [Type in StationEvent['type']]: EventOf<Type> }>();
    const ofAll = createListeners<{ each: StationEvent }>();
    return {
        events: { on: byType.on, onEach: (listener) => ofAll.on('each', listener) },
        emit(event) {
            ofAll.tell('each', event);
            byType.tell(event.type, event);
        },
    };
}
