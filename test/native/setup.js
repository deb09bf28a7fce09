require('../support/setup');
require('@/theme/configure');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// FlashList 2.0's own Jest setup leaves the component undefined, so its measurements are fixed here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(800),
        measureFirstChildLayout: box(800),
        measureItemLayout: box(60),
    };
});

// Unistyles' own mock leaves this export out.
require('react-native-unistyles').createUnistylesElement = (component) => component;
