import { act, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { Image, Path } from 'react-native-svg';
import { pass, press, renderApp, rendersDuring } from './renderApp';

function trace() {
    const path = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.testID === 'spectrum-trace');
    return jest.spyOn(path.instance, 'setNativeProps');
}

test('an RF frame renders nothing but one strip of the waterfall, and a hidden screen takes no frames', async () => {
    const { simulator, services, runtime } = await renderApp({ kind: 'flowstation' });
    simulator.instruments.streamRf(true);
    await press('RF Monitor');
    await press('Waterfall', 'checkbox');

    const drawn = trace();
    expect(await rendersDuring(() => pass(200), [View, Text, Path, Image])).toBe(1);
    await pass(800);
    const paths = drawn.mock.calls.map(([{ d }]) => d).filter((path) => /^m(\d+ -?\d+[ H]){280}/.test(path));
    expect(new Set(paths).size).toBe(5);

    await act(async () => {
        runtime.holdLink();
        services.inForeground.setState(false);
    });
    await pass(1000);
    expect(runtime.current.getState().monitor.scope.picture.getState().frame).toBeNull();
});
