import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { originOf } from '@/station/model/access';
import { isLocalHost, parseHost } from './parseHost';

describe('parseHost', () => {
    it.each([
        [' 192.168.1.20 ', { host: '192.168.1.20' }],
        ['192. 168. 1. 20 : 8080\n', { host: '192.168.1.20', port: 8080 }],
        ['Station.LAN', { host: 'station.lan' }],
        ['pi.local:8080/login', { host: 'pi.local', port: 8080 }],
        ['HTTP://pi.local:8080/?tab=rf#top', { host: 'pi.local', port: 8080, tls: false }],
        ['https://tetra.example.org/', { host: 'tetra.example.org', port: 443, tls: true }],
        ['http://pi', { host: 'pi', port: 80, tls: false }],
        ['wss://pi:80/ws', { host: 'pi', port: 80, tls: true }],
        ['FD00::1', { host: 'fd00::1' }],
        ['[fd00::1]:8080', { host: 'fd00::1', port: 8080 }],
        ['\u200b１９２.１６８.１.２', { host: '192.168.1.2' }],
    ])('reads %j', (typed, expected) => expect(parseHost(typed)).toEqual(expected));

    it.each([
        ['  ', 'empty'],
        ['ftp://pi', 'scheme'],
        ['http://admin:secret@pi', 'hasLogin'],
        ['pi:65536', 'port'],
        ['pi:http', 'port'],
        ['192.168.1', 'malformed'],
        ['192.168.001.010', 'malformed'],
        ['192.168.1.256', 'malformed'],
        ['my station', 'malformed'],
        ['a'.repeat(5000), 'malformed'],
    ])('names what is wrong with input %#', (typed, problem) => expect(parseHost(typed)).toBe(problem));

    it('gives only hosts that stay the same host inside a URL', () => {
        const anything = fc.oneof(fc.string(), fc.webUrl(), fc.ipV6(), fc.stringMatching(/^[a0-9.:/[\]@%\\ ]{0,16}$/));
        fc.assert(
            fc.property(anything, (typed) => {
                const parsed = parseHost(typed);
                if (typeof parsed === 'string') return;
                const url = new URL(originOf({ host: parsed.host, port: 8080, tls: false }));
                expect(url.hostname.replace(/[[\]]/g, '')).toBe(parsed.host);
                expect(parseHost(parsed.host)).toEqual({ host: parsed.host });
            }),
            { seed: 1, numRuns: 3000 },
        );
    });
});

it('isLocalHost tells the local network from the internet and from this device', () => {
    const hosts = ['192.168.1.2', 'fd00::1', 'pi', 'pi.local', 'example.org', '127.0.0.1', 'localhost'];
    expect(hosts.filter(isLocalHost)).toEqual(hosts.slice(0, 4));
});
