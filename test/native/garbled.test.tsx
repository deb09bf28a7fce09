import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Linking } from 'react-native';
import { linkTo } from '@/glance/nativeNames';
import { SCREEN_PATHS } from '../../dev/preview/screenPaths';
import { runs } from '../faults/budget';
import { BROKEN_TEXT } from '../faults/flaws';
import { dice, mutateReply, mutateText } from '../faults/mutations';
import { pass, renderApp } from './renderApp';

const SHOWN_PROPS = ['aria-label', 'accessibilityLabel', 'placeholder', 'value', 'd'];

/** Everything that is drawn or spoken, with the coordinates of the plots. */
function shownBy(node) {
    if (node === null || typeof node === 'string') return [node];
    if (Array.isArray(node)) return node.flatMap(shownBy);
    const props = SHOWN_PROPS.map((name) => node.props[name]).filter((value) => typeof value === 'string');
    return [...props, ...shownBy(node.children)];
}

test.each(fc.sample(dice, runs(1)))('no screen breaks on a station that garbles what it sends (%#)', async (roll) => {
    const { standIn, simulator, runtime } = await renderApp({ kind: 'flowstation', station: { lively: true } });
    const { answer, upgrade } = standIn;
    const { link } = runtime.current.getState().driver;
    // Each frame is followed by its garbled twin, so that the link stays up and the screens stay full.
    standIn.upgrade = (request) => (client) =>
        upgrade(request)({ ...client, send: (text) => [text, mutateText(text, roll)].forEach(client.send) });
    await act(async () => link.retryNow());
    await pass();
    standIn.answer = async (request) => mutateReply(await answer(request), roll);
    simulator.emergencies.raise();
    simulator.calls.start({ caller: 2620001, talkgroup: 91 });

    for (const path of SCREEN_PATHS) {
        for (const url of [linkTo('/'), linkTo(path)]) {
            await act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
            await pass();
        }
        const broken = shownBy(screen.toJSON()).filter(
            (text) => BROKEN_TEXT.test(text) || /ran into a problem/.test(text),
        );
        expect([path, broken, link.status.getState().phase]).toEqual([path, [], 'online']);
    }
});
