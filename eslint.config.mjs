import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** What each folder of sources/ may import besides itself. */
const BASE = ['text', 'theme', 'assets'];
const ENGINE = ['runtime', 'alerts', 'glance', 'station', 'storage'];
const LAYERS = {
    app: ['screens', 'hooks', 'dialogs', 'components', ...ENGINE, ...BASE],
    screens: ['hooks', 'dialogs', 'components', ...ENGINE, ...BASE],
    hooks: ['dialogs', 'components', ...ENGINE, ...BASE],
    dialogs: ['components', ...BASE],
    components: BASE,
    device: [...ENGINE, ...BASE],
    runtime: [...ENGINE, 'text'],
    glance: ['alerts', 'station', 'storage', 'text'],
    alerts: ['station', 'storage', 'text'],
    station: ['storage'],
    storage: [],
    theme: [],
    text: [],
};

const DEVICE_MODULES = [
    '@react-native-async-storage/*',
    '@expo/ui',
    'expo-background-task',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-keep-awake',
    'expo-network',
    'expo-notifications',
    'expo-screen-orientation',
    'expo-secure-store',
    'expo-sharing',
    'expo-task-manager',
    'expo-widgets',
    'react-native-android-widget',
    'react-native-notify-kit',
];

function layerRules([layer, allowed]) {
    const forbidden = Object.keys(LAYERS).filter((other) => other !== layer && !allowed.includes(other));
    const patterns = [
        { regex: `^@/(${forbidden.join('|')})(/|$)`, message: `${layer}/ may import: ${allowed.join(', ')}.` },
        { regex: '^\\.\\./\\.\\./', message: 'Import distant files by @/, which cannot reach dev/ or test/.' },
    ];
    if (layer !== 'device') patterns.push({ group: DEVICE_MODULES, message: 'Reach the device through Services.' });
    if (ENGINE.includes(layer)) patterns.push({ regex: '^(react|expo)(-|/|$)', message: 'Keep this folder plain.' });
    const sibling = { regex: '^\\.\\./', message: 'Import another layer by @/.' };
    const ignores = ['**/*.test.*'];
    return [
        {
            files: [`sources/${layer}/**/*.{ts,tsx}`],
            ignores,
            rules: { 'no-restricted-imports': ['error', { patterns }] },
        },
        {
            files: [`sources/${layer}/*.{ts,tsx}`],
            ignores,
            rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, sibling] }] },
        },
    ];
}

const MISSING_ON_HERMES = ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'];

export default defineConfig(
    globalIgnores(['dist', 'ios', 'android', '**/.expo', 'test-results', 'screenshots']),
    js.configs.recommended,
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
    {
        files: ['**/*.{ts,tsx,mts}'],
        extends: [tseslint.configs.recommended],
        plugins: { 'react-hooks': reactHooks },
        rules: {
            eqeqeq: 'error',
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
        },
    },
    {
        files: ['{sources,dev,bench,plugins,scripts}/**/*.{ts,tsx}'],
        ignores: ['**/*.test.*'],
        rules: {
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            'max-lines': ['error', 400],
        },
    },
    {
        files: ['sources/**/*.{ts,tsx}'],
        ignores: ['**/*.test.*'],
        rules: {
            'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer', 'process'],
            'no-restricted-properties': [
                'error',
                ...MISSING_ON_HERMES.map((property) => ({ object: 'Intl', property })),
                { property: 'toSorted', message: 'Hermes lacks it.' },
            ],
        },
    },
    {
        files: ['sources/**/*.{ts,tsx}'],
        ignores: ['**/*.test.*', 'sources/theme/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
                    message: 'Take colours from the theme.',
                },
                { selector: 'JSXOpeningElement[name.name="Pressable"]', message: 'Use Tappable or PressSurface.' },
                {
                    selector: ':matches(Identifier, JSXIdentifier)[name="vectorEffect"]',
                    message: 'On iOS, react-native-svg leaks a non-scaling stroke at every repaint. Draw to scale.',
                },
                { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Take words from the text catalogue.' },
            ],
        },
    },
    Object.entries(LAYERS).flatMap(layerRules),
);
