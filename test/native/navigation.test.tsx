import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pass, press, renderApp } from './renderApp';

test('a phone goes from Welcome through the demo to a radio, and kicks it', async () => {
    await renderApp();
    await press('Try Demo Mode');
    await press(/Radios online/);
    await press(/2620001/);
    await press('Kick');
    expect(screen.getByText(/may register again/)).toBeTruthy();

    await press('Kick');
    await pass();
    expect(screen.getByRole('button', { name: /2620002/ })).toBeTruthy();
    expect(screen.queryByRole('button', { name: /2620001/ })).toBeNull();
});

test('a tablet has the sidebar in place of tabs, and a radio opens beside the list', async () => {
    await renderApp({ kind: 'flowstation', width: 1180 });
    expect(screen.queryByRole('tab')).toBeNull();

    await press('Radios');
    await press(/2620003/);
    expect(screen.getByRole('button', { name: 'Send SDS' })).toBeTruthy();
    expect(screen.getByRole('button', { name: /2620001/ })).toBeTruthy();
});

test('a half-typed SDS steps aside for an emergency, and returns after it', async () => {
    const { simulator } = await renderApp({ kind: 'token' });
    await press('Radios', 'tab');
    await press(/2620001/);
    await press('Send SDS');
    await fireEvent.changeText(screen.getByLabelText('Message'), 'Meet at the mast');

    simulator.emergencies.raise(2620004);
    await pass();
    await press(/Emergency from 2620004/);
    expect(screen.getByRole('button', { name: 'Clear' })).toBeTruthy();
    expect(screen.queryByLabelText('Message')).toBeNull();

    await press('Back');
    expect(screen.getByDisplayValue('Meet at the mast')).toBeTruthy();
});

if (Platform.OS === 'ios') {
    test('a station on the local network that cannot be reached brings up the permission’s instructions', async () => {
        const { simulator } = await renderApp({ kind: 'token', station: { host: 'tetra.local' } });
        expect(screen.queryByText(/switch on Local Network/)).toBeNull();

        simulator.power.halt();
        await pass(3000);
        expect(screen.getByText(/switch on Local Network/)).toBeTruthy();
    });
}

if (Platform.OS === 'android') {
    test('the back button closes a sheet and leaves the screen', async () => {
        const listen = jest.spyOn(BackHandler, 'addEventListener');
        await renderApp({ kind: 'token' });
        await press('Radios', 'tab');
        await press(/2620001/);
        await press('Send SDS');
        expect(screen.getByLabelText('Message')).toBeTruthy();

        await act(async () => listen.mock.lastCall[1]());
        expect(screen.queryByLabelText('Message')).toBeNull();
        expect(screen.getByRole('button', { name: 'Kick' })).toBeTruthy();
    });
}
