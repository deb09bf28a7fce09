import { retry } from 'es-toolkit';
import { startExpo } from './expoCli';
import { exitWith, launch, portBeside } from './launch';
import { createProxy } from './proxy';

async function develop(): Promise<void> {
    const port = await portBeside(3000);
    const target = `http://localhost:${port}`;
    // Metro's banner would name its own port, where there is no relay. Its errors still show.
    const metro = startExpo(
        ['start', 'dev', '--web', '--localhost', '--port', String(port)],
        ['ignore', 'ignore', 'inherit'],
    );
    metro.on('exit', (code) => process.exit(code ?? 0));

    console.log('Starting the bundler. The first page takes about a minute.');
    await retry(() => fetch(`${target}/status`), { retries: 480, delay: 250 });

    const proxy = createProxy({ target });
    await launch({
        request: (incoming, outgoing) => proxy.web(incoming, outgoing, {}, () => outgoing.destroy()),
        upgrade: (incoming, socket, head) => proxy.ws(incoming, socket, head, {}, () => socket.destroy()),
    });
}

develop().catch(exitWith);
