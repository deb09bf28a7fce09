import { act, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { pass, press, renderApp } from './renderApp';

const trace = () => screen.getByTestId('spectrum-trace').props.d;
const drawn = () => [Text, View].flatMap((type) => screen.UNSAFE_getAllByType(type)).map(({ props }) => props);

test('an RF frame redraws no view or text, and a hidden screen takes no frames', async () => {
    const { simulator, services, runtime } = await renderApp({ kind: 'flowstation' });
    simulator.instruments.streamRf(true);
    await press('RF Monitor');
    await press('Waterfall', 'checkbox');

    const [traceBefore, drawnBefore] = [trace(), new Set(drawn())];
    await pass(200);
    expect(trace()).not.toBe(traceBefore);
    expect(drawn().filter((props) => !drawnBefore.has(props)).length).toBe(0);

    await act(async () => {
        runtime.holdLink();
        services.inForeground.setState(false);
    });
    await pass(1000);
    expect(runtime.current.getState().monitor.scope.picture.getState().frame).toBeNull();
});
