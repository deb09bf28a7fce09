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
    ['# password_old = "a b"', '# password_old = "••••••••"'],
    ['url = "https://dl1abc:p@ss/#1@host:8443/api"', 'url = "https://dl1abc:••••••••@host:8443/api"'],
    ["# url = 'wss://me@club.org:1234@host'", "# url = 'wss://me@club.org:••••••••@host'"],
    ['urls = ["https://abc@host/", "sip:100:abc@pbx"]', 'urls = ["https://••••••••@host/", "sip:100:••••••••@pbx"]'],
    ['{"url":"http://host/?a=1&access_token=abc&b=2"}', '{"url":"http://host/?a=1&access_token=••••••••&b=2"}'],
    [`# https://host/bot123456789:${'A'.repeat(35)}/getUpdates`, '# https://host/bot123456789:••••••••/getUpdates'],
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
    'url = "http://host:8080/?to=me@club.org"',
    '# http://<user>:<password>@<host>',
])('finds no secret in %j', (text) => {
    expect(masked(text)).toBe(text);
    expect(exposureOf(text)).toBe('none');
});

it('tells a mask that shows its ends from a secret in clear', () => {
    expect(exposureOf('token = "abcd…wxyz"\npassword = "••"')).toBe('ends');
    expect(exposureOf('token = "abcd…wxyz"\n# password = "a"')).toBe('clear');
});
