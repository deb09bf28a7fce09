import getPort from 'get-port';
import { STAND_IN_LOGIN, STAND_IN_TOKEN } from '../logins';
import { createFlowStandIn } from '../stations/flowstation';
import { LOOPBACK, serve } from '../stations/serve';
import { createTokenStandIn } from '../stations/token';
import { openFrontDoor } from './frontDoor';
import type { Relay } from './relay';

export const PORT = Number(process.env.PORT ?? 8081);

/** The same port on each run where it is free, so that saved stations keep working. */
export function portBeside(offset: number): Promise<number> {
    return getPort({ host: LOOPBACK, port: Math.min(PORT + offset, 65_535) });
}

export async function launch(app: Relay): Promise<void> {
    const token = await serve(createTokenStandIn(), await portBeside(1000));
    const flow = await serve(createFlowStandIn({ seed: 2 }), await portBeside(2000));
    await openFrontDoor(PORT, app);

    console.log(`
Tetrode is at http://localhost:${PORT}

  Token station   ${LOOPBACK}:${token.port}   API token: ${STAND_IN_TOKEN}
  FlowStation     ${LOOPBACK}:${flow.port}   Username: ${STAND_IN_LOGIN.username}   Password: ${STAND_IN_LOGIN.password}

Ctrl-C stops all three.`);
}

export function exitWith(error: Error): never {
    console.error(error.message);
    process.exit(1);
}
