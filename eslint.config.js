const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const RULES = ['packages/rules/src/**/*.ts'];
const PHONE = ['packages/mobile/index.tsx', 'packages/mobile/{app,src}/**/*.{ts,tsx}'];
const BROWSER = ['dev/**/*.{ts,tsx}'];
const VIEWS = ['packages/mobile/{app,src/components,src/screens}/**/*.{ts,tsx}'];

const banned = (message, selectors) => selectors.map((selector) => ({ selector, message }));
const member = (object, property) => `MemberExpression[object.name=/^(${object})$/][property.name=/^(${property})$/]`;

const ITERATOR_HELPER = 'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]';
const MISSING_FROM_HERMES = banned('Hermes, which runs the app on a phone, lacks this.', [
    'MemberExpression[property.name="toSorted"]',
    member('Object|Map', 'groupBy'),
    member('Array', 'fromAsync'),
    member('Intl', 'PluralRules|ListFormat|RelativeTimeFormat|Segmenter'),
    member('Iterator', '.+'),
    `${ITERATOR_HELPER}[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]`,
    `${ITERATOR_HELPER}[object.callee.property.name="matchAll"]`,
]);

const NETWORK_APIS = 'fetch|XMLHttpRequest|WebSocket|EventSource';
const NETWORK = banned('The app never uses the network.', [
    `:matches(CallExpression, NewExpression)[callee.name=/^(${NETWORK_APIS})$/]`,
    member('globalThis|global|window|self', NETWORK_APIS),
    'ImportDeclaration[source.value="expo/fetch"]',
]);

const TIME_AND_CHANCE = banned('The rules are pure: hand them the time and the ids.', [
    member('Date', 'now'),
    member('Math', 'random'),
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'CallExpression[callee.name="Date"]',
]);

const COLOUR = String.raw`/#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|\b(rgb|hsl)a?\(/i`;
const COLOUR_NAME = 'Literal.value[value=/^[a-z]+$/][value!=/^(transparent|none)$/]';
const COLOUR_LITERALS = banned('Take colours from the theme.', [
    `Literal[value=${COLOUR}]`,
    `TemplateElement[value.raw=${COLOUR}]`,
    `Property[key.name=/color$/i] > ${COLOUR_NAME}`,
    `JSXAttribute[name.name=/color$|^fill$|^stroke$/i] > ${COLOUR_NAME}`,
]);

const REACT_NAVIGATION = { group: ['@react-navigation/*'], message: 'Import from expo-router/react-navigation.' };
const EXPO_AUDIO = { group: ['expo-audio'], message: 'Use the Sound service: only its adapter imports expo-audio.' };
const FRAMEWORKS = { regex: '^(@?react|@?expo|@campana/mobile|uuid)', message: 'The rules are plain TypeScript.' };
const HOST_GLOBALS = ['setTimeout', 'setInterval', 'performance', 'crypto', 'process', 'console', 'window', 'document'];

// A later block replaces a rule's options instead of adding to them, so each repeats the common ones.
const restrictSyntax = (...more) => ({ 'no-restricted-syntax': ['error', ...MISSING_FROM_HERMES, ...NETWORK, ...more] });
const restrictImports = (...more) => ({ 'no-restricted-imports': ['error', { patterns: [REACT_NAVIGATION, ...more] }] });

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'packages/mobile/{ios,android}/', 'test-results/']),
    expo,
    {
        files: ['**/*.js'],
        languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: { '@typescript-eslint/no-explicit-any': 'error', ...restrictImports(EXPO_AUDIO) },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
        files: [...RULES, ...PHONE],
        ignores: TESTS,
        rules: {
            ...restrictSyntax(),
            'import/no-nodejs-modules': 'error',
            'import/no-restricted-paths': [
                'error',
                {
                    basePath: __dirname,
                    zones: [
                        {
                            target: 'packages',
                            from: ['{dev,e2e,scripts}/**', 'packages/*/test/**', 'packages/*/src/**/*.test.*'],
                            message: 'What ships to a phone holds no development or test code.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: RULES,
        ignores: TESTS,
        rules: {
            ...restrictSyntax(...TIME_AND_CHANCE),
            ...restrictImports(FRAMEWORKS),
            'no-restricted-globals': ['error', ...HOST_GLOBALS],
        },
    },
    { files: VIEWS, ignores: TESTS, rules: restrictSyntax(...COLOUR_LITERALS) },
    { files: BROWSER, ignores: TESTS, rules: { 'no-restricted-syntax': ['error', ...NETWORK] } },
    { files: ['packages/mobile/src/services/expoSound.ts'], rules: restrictImports() },
    // `fc.assert` and the like are how fast-check is meant to be used.
    { files: TESTS, rules: { 'import/no-named-as-default-member': 'off' } },
]);
