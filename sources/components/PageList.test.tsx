import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { PageList } from './PageList';

jest.useFakeTimers();

test('a layout event that comes after its row has gone is harmless', () => {
    const listOf = (items) => <PageList items={items} keyOf={String} renderRow={(item) => <Text>{item}</Text>} />;
    render(listOf(['a', 'b', 'c']));
    const cells = screen.UNSAFE_getAllByType(View).filter(({ props }) => props.style?.position === 'absolute');
    const lateHandlers = cells.flatMap(({ props }) => props.onLayout ?? []);
    expect(lateHandlers).toHaveLength(3);

    screen.rerender(listOf(['a']));
    const layout = { x: 0, y: 0, width: 390, height: 60 };
    expect(() => lateHandlers.forEach((onLayout) => onLayout({ nativeEvent: { layout } }))).not.toThrow();
});
