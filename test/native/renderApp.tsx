import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Text, View } from 'react-native';
import { Root } from '@/app/Root';
import { createRuntime } from '@/runtime';
import { createFakeServices } from '../fakes/services';
import { placeStandIn } from '../support/standIns';

beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') }));
afterEach(() => void jest.clearAllTimers());

export const pass = (ms = 300) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await pass();
}

/** Counts the components of these kinds that are drawn while something happens. */
export async function rendersDuring(happen, kinds = [View, Text]) {
    const spies = kinds.map((component) => jest.spyOn(component.prototype, 'render'));
    await happen();
    const count = spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
    spies.forEach((spy) => spy.mockRestore());
    return count;
}

/** Renders the whole app on fakes. With a `kind`, a stand-in of that kind is saved and open. */
export async function renderApp({ kind = undefined, width = 390, station = {}, ...overrides } = {}) {
    const size = { width, height: 844, scale: 2, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
    const services = createFakeServices(overrides);
    const runtime = createRuntime(services);
    const { standIn, access } = kind ? placeStandIn(services.network, kind, station) : {};
    if (kind) await runtime.switchboard.saveAndOpen({ name: 'Hilltop', kind, access });

    render(<Root runtime={runtime} />);
    await pass();
    await pass();
    return { runtime, services, standIn, simulator: standIn?.simulator };
}
