import { fireEvent, screen } from '@testing-library/react-native';
import { pass, press, renderApp } from './renderApp';

test('an update is checked on request only, and runs through its restart', async () => {
    const { services } = await renderApp({ kind: 'flowstation', width: 1180 });
    await press('Maintenance');
    expect(services.network.requests.map(({ path }) => path)).not.toContain('/api/update/check');

    await press('Check for updates');
    await press('Install update');
    await press('Install');
    await pass(3000);
    expect(screen.getByText(/Compiling tetra-core/)).toBeTruthy();
    await pass(7000);
    expect(screen.getByText(/The station runs v0\.4\.1/)).toBeTruthy();
    expect(screen.queryByText('Update available')).toBeNull();
});

test('a call that starts under the question is warned of, and a lost station says so', async () => {
    const configEdits = [{ path: ['cell_info', 'secondary_carrier'], value: 1522 }];
    const { simulator } = await renderApp({ kind: 'token', width: 1180, station: { configEdits } });
    await press('Maintenance');
    fireEvent(screen.getByLabelText('Secondary carrier'), 'valueChange', false);
    await pass();
    simulator.calls.start({ caller: 2620001, talkgroup: 91 });
    await pass();
    await press('Turn off');
    expect(screen.getByText(/This cuts 1 active call: TG 91/)).toBeTruthy();

    await press('Turn off');
    simulator.power.halt();
    await pass(5000);
    expect(screen.queryByText(/Offline — last update/)).toBeNull();
    await pass(115_000);
    expect(screen.getByText('Check station')).toBeTruthy();
});

test('a screen reader can set the brightness, and a station with no panel has no slider', async () => {
    const { simulator } = await renderApp({ kind: 'token', width: 1180 });
    await press('Maintenance');
    fireEvent(screen.getByLabelText('Brightness'), 'valueChange', 80);
    await pass();
    expect(simulator.maintenance.brightness).toBe(80);

    simulator.maintenance.brightness = null;
    simulator.power.restart(500);
    await pass();
    await pass(2000);
    await pass();
    expect(screen.queryByLabelText('Brightness')).toBeNull();
});
