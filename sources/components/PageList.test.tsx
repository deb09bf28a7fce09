import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { PageList } from './PageList';

jest.useFakeTimers();

const listOf = (items) => <PageList items={items} keyOf={String} renderRow={(item) => <Text>{item}</Text>} />;

test('a layout event that comes after its row has gone is harmless', () => {
    render(listOf(['a', 'b', 'c']));
    const cells = screen.UNSAFE_getAllByType(View).filter(({ props }) => props.style?.position === 'absolute');
    const lateHandlers = cells.flatMap(({ props }) => props.onLayout ?? []);
    expect(lateHandlers).toHaveLength(3);

    screen.rerender(listOf(['a']));
    const layout = { x: 0, y: 0, width: 390, height: 60 };
    expect(() => lateHandlers.forEach((onLayout) => onLayout({ nativeEvent: { layout } }))).not.toThrow();
});

test('a row stays under the finger until it lifts', () => {
    render(listOf(['a', 'b']));
    fireEvent(screen.getByText('b'), 'touchStart');
    screen.rerender(listOf(['b']));
    expect(screen.getByText('a')).toBeTruthy();

    fireEvent(screen.getByText('b'), 'touchEnd');
    expect(screen.queryByText('a')).toBeNull();
});

test('a row that is pushed down from the top gives up its round corners', () => {
    render(listOf(['b', 'c']));
    screen.rerender(listOf(['a', 'b', 'c']));
    const rounded = screen.UNSAFE_getAllByType(View).filter(({ props }) => props.style?.borderTopLeftRadius > 0);
    expect(rounded.map((cell) => cell.findByType(Text).props.children)).toEqual(['a']);
});
