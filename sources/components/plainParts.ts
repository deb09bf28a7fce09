import type * as ReactNative from 'react-native';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Unistyles' Babel plugin swaps imported ones.
const { Pressable, ScrollView, View }: typeof ReactNative = require('react-native');

/**
 * React Native's own components. On the web, Unistyles' Pressable and ScrollView, once styled, never let go of
 * their elements, which keeps every closed screen in memory.
 */
export { Pressable as PlainPressable, ScrollView as PlainScrollView, View as PlainView };
