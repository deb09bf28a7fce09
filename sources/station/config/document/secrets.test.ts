import { expect, it } from 'vitest';
import { exposureOf, withoutSecrets } from './secrets';

const masked = (text) => withoutSecrets({ syntax: 'toml', text }).text;

it.each([
    ['password = "a\\"b" # mine', 'password = "••••••••" # mine'],
    ["brew.password='a'", 'brew.password="••••••••"'],
    ['brew = { "password" = "a", tls = true }', 'brew = { "password" = "••••••••", tls = true }'],
    ['bot_token = """a\nb"""', 'bot_token = """••••••••\n"""'],
    ['ami_password = "abcd…wxyz"', 'ami_password = "••••••••"'],
    ['password = "never closed', 'password = "••••••••"'],
    ['# don\'t use rwth_core_authkey = "a b"', '# don\'t use rwth_core_authkey = "••••••••"'],
    ['port = 1 # PASSWORD=hunter2', 'port = 1 # PASSWORD="••••••••"'],
    ['{"brew":{"password":"a"},"apiKey":\n"b"}', '{"brew":{"password":"••••••••"},"apiKey":\n"••••••••"}'],
])('masks %j', (text, expected) => {
    expect(masked(text)).toBe(expected);
    expect(exposureOf(expected)).toBe('hidden');
});

it.each([
    'password = ""',
    'text = "Your password = safe"',
    '# The token: ask the bot',
    '# ?token=<token>',
    'use_token = true',
])('finds no secret in %j', (text) => {
    expect(masked(text)).toBe(text);
    expect(exposureOf(text)).toBe('none');
});

it('tells a mask that shows its ends from a secret in clear', () => {
    expect(exposureOf('token = "abcd…wxyz"\npassword = "••"')).toBe('ends');
    expect(exposureOf('token = "abcd…wxyz"\n# password = "a"')).toBe('clear');
});
