import type { z } from 'zod';
import type { Unsubscribe } from '@/station/model/events';
import { parseJson } from './decoding';
import { createListeners } from './listeners';

export type FrameSchemas = Record<string, z.ZodType> & { snapshot: z.ZodType };

export interface FrameFormat<Schemas extends FrameSchemas> {
    /** By the frame's `type`. Frames of any other type are ignored. */
    schemas: Schemas;
    /** The field that holds the payload. Without one, the frame is its own payload. */
    payloadField?: string;
    /** A large, frequent type, which is not even parsed while nothing listens for it. */
    bulkyType: keyof Schemas & string;
}

export interface Frames<Schemas extends FrameSchemas> {
    on<Type extends keyof Schemas>(type: Type, listener: (frame: z.output<Schemas[Type]>) => void): Unsubscribe;
}

export interface DecodedFrame {
    type: string;
    deliver(): void;
}

export interface FrameRouter<Schemas extends FrameSchemas> extends Frames<Schemas> {
    /** Gives null for a frame that is malformed or that nothing listens for. */
    decode(text: string): DecodedFrame | null;
}

/** zod compiles a schema at its first use. That pays for the bulky type, but for an emergency it is the worst moment. */
const UNCOMPILED = { jitless: true };

export function createFrameRouter<Schemas extends FrameSchemas>(format: FrameFormat<Schemas>): FrameRouter<Schemas> {
    const listeners = createListeners<{ [Type in keyof Schemas]: z.output<Schemas[Type]> }>();
    const bulkyMark = `"type":"${format.bulkyType}"`;

    return {
        on: listeners.on,
        decode(text) {
            const isBulky = text.startsWith(`{${bulkyMark}`) || text.endsWith(`${bulkyMark}}`);
            if (isBulky && !listeners.has(format.bulkyType)) return null;

            const frame = parseJson(text) as Record<string, unknown> | null;
            const type = frame?.type;
            if (!frame || typeof type !== 'string' || !listeners.has(type)) return null;

            const payload = format.payloadField ? frame[format.payloadField] : frame;
            const parsed = format.schemas[type]?.safeParse(payload, isBulky ? undefined : UNCOMPILED);
            if (!parsed?.success) return null;
            return { type, deliver: () => listeners.tell(type, parsed.data as z.output<Schemas[string]>) };
        },
    };
}
