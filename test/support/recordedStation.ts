import { exchanges, inboundFrames } from '../../dev/recordings';

const middle = inboundFrames.find(({ conn }) => conn === 3);

/** The station's own snapshot, taken in the middle of connection 2. */
export const MIDDLE_SNAPSHOT = middle.frame;
export const FRAMES_UNTIL_MIDDLE = inboundFrames.filter(({ conn, t_ms }) => conn === 2 && t_ms <= middle.t_ms);

/** Makes a FlowStation stand-in answer from the recordings and greet with this snapshot. Gives a way to send frames. */
export function playRecordings(standIn, snapshot) {
    const clients = new Set();
    for (const path of ['/api/system', '/api/btsinfo']) {
        const { response } = exchanges.find(({ request }) => request.path === path);
        standIn.route(`GET ${path} HTTP`, () => response);
    }
    standIn.upgrade = () => (client) => {
        clients.add(client);
        client.send(JSON.stringify(snapshot));
        return { received: () => undefined, closed: () => clients.delete(client) };
    };
    return (frame) => clients.forEach((client) => client.send(JSON.stringify(frame)));
}
