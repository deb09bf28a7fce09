import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ROUTES } from '@/app/navigation/routes';
import { SCREEN_PATHS } from '../../dev/preview/screenPaths';
import { pass, press, renderApp } from './renderApp';

async function follow(path) {
    await act(async () => Linking.addEventListener.mock.lastCall[1]({ url: `tetrode:/${path}` }));
    await pass();
}

test('every screen opens from its link, and shows no broken value', async () => {
    const { runtime } = await renderApp({ kind: 'flowstation', station: { lively: true } });
    const paths = [...SCREEN_PATHS, `/stations/${runtime.current.getState().stationId}`];
    const titles = new Set();

    for (const path of paths) {
        await follow('/');
        await follow(path);
        titles.add(screen.getAllByRole('heading')[0].props.children);
        expect([path, screen.queryByText(/ran into a problem|undefined|NaN|\[object/)]).toEqual([path, null]);
    }
    expect(titles.size).toBeGreaterThanOrEqual(ROUTES.length);
});

test('a screen that throws shows a way back, while the link and alerts go on', async () => {
    const { runtime, simulator, services } = await renderApp({ kind: 'token' });
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(runtime.current.getState().live.signals, 'getState').mockImplementation(() => {
        throw new Error('broken');
    });
    await press('Radios', 'tab');
    expect(screen.getByText('This screen ran into a problem')).toBeTruthy();

    simulator.emergencies.raise(2620004);
    await pass();
    expect(screen.getByText(/2620004/)).toBeTruthy();
    expect(services.alerts.notified).toHaveLength(1);

    await press('Go to Dashboard');
    expect(screen.getByRole('button', { name: /Radios online/ })).toBeTruthy();
});
