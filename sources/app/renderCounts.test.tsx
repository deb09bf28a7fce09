import { screen } from '@testing-library/react-native';
import { pass, press, renderApp, rendersDuring } from '../../test/native/renderApp';

function flood({ radios, log }, events) {
    for (let index = 0; index < events; index++) {
        radios.measure(2620001 + (index % 12));
        log('info', 'MM', `line ${index}`);
    }
}

async function openSettled(...presses) {
    const app = await renderApp({ kind: 'flowstation' });
    for (const target of presses) await press(...target);
    await pass(6000);
    return app;
}

test('new signal readings change their figures and redraw no row', async () => {
    const { simulator, standIn } = await openSettled(['Radios', 'tab']);
    const renders = await rendersDuring(async () => {
        flood(simulator, 200);
        standIn.audience.send({ issi: 2620001, rssi_dbfs: -99, type: 'ms_rssi' });
        await pass(300);
    });
    expect(screen.getByText('−99 dBFS')).toBeTruthy();
    expect(renders).toBe(0);
});

test('a screen under another draws nothing, and catches up when it is shown', async () => {
    const { simulator } = await openSettled(['Radios', 'tab'], [/Switch station/]);
    const renders = await rendersDuring(async () => {
        simulator.radios.switchOff(2620001);
        flood(simulator, 200);
        await pass(1000);
    });
    expect(renders).toBe(0);

    expect(await rendersDuring(() => press('Back'))).toBeGreaterThan(0);
    expect(screen.queryByRole('button', { name: /2620001/ })).toBeNull();
});

test('the Dashboard draws nothing for signal, log or RF traffic, and an emergency waits for no batch', async () => {
    const { simulator } = await openSettled(['RF Monitor'], ['Back']);
    simulator.instruments.streamRf(true);
    const renders = await rendersDuring(async () => {
        flood(simulator, 1000);
        await pass(5000);
    });
    expect(renders).toBe(0);

    flood(simulator, 1000);
    simulator.emergencies.raise(2620004);
    await pass(0);
    expect(screen.getByRole('button', { name: /Emergency.*2620004/ })).toBeTruthy();
});
