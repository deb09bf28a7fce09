import { compact, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import type { BotChat, Integration } from '@/station/model/integrations';
import { words } from '@/text';
import { readSettings, type TypedSettings } from '../form/typedSettings';

interface BotToolsProps {
    bot: Integration;
    form: UseFormReturn<TypedSettings>;
}

interface ToolRowProps extends BotToolsProps {
    title: string;
    icon: GlyphName;
    needsChats?: boolean;
    /** Gives the line to show as its result. */
    perform(token: string | undefined, chats: number[]): Promise<string>;
}

const labels = words.integrations.bot;
const chatIds = z.array(z.number()).catch([]);

function ToolRow({ bot, form, title, icon, needsChats, perform }: ToolRowProps): ReactNode {
    const typedToken = useWatch({ control: form.control, name: 'bot_token' });
    const [result, setResult] = useState<{ typedToken: unknown; line: string } | null>(null);

    async function attempt(): Promise<string> {
        const { changes, complaints } = readSettings(form.getValues(), bot);
        const token = z.string().optional().parse(changes.bot_token);
        const chats = chatIds.parse(changes.chat_ids ?? bot.settings.chat_ids);
        if (complaints.bot_token) return complaints.bot_token;
        if (!token && !bot.secretsSet.includes('bot_token')) return labels.needsToken;
        if (needsChats && (complaints.chat_ids || chats.length === 0)) return complaints.chat_ids ?? labels.needsChat;
        return perform(token, chats);
    }

    const { run, busy, disabled } = useStationCommand(async () => {
        setResult(null);
        setResult({ typedToken, line: await attempt() });
    });
    const line = result?.typedToken === typedToken ? result?.line : undefined;

    return (
        <PanelRow
            title={title}
            subtitle={busy ? labels.waiting : line}
            icon={icon}
            tone="info"
            effect="acts"
            busy={busy}
            disabled={disabled}
            onPress={run}
        />
    );
}

export function BotTools(props: BotToolsProps): ReactNode {
    const { form } = props;
    const telegram = useConnection().driver.integrations.bot;
    const [found, setFound] = useState<BotChat[]>([]);
    const chosen = compact(String(useWatch({ control: form.control, name: 'chat_ids' })).split(/[\s,;]/));

    async function findChats(token?: string): Promise<string> {
        const chats = await telegram.findChats(token);
        setFound(chats);
        return labels.found(chats.length);
    }

    async function sendTest(token: string | undefined, chats: number[]): Promise<string> {
        const { sent, failure } = await telegram.sendTest(chats, token);
        return labels.tested(sent, failure);
    }

    function chatRow({ id, name }: BotChat): ReactNode {
        const isChosen = chosen.includes(String(id));
        const toggle = (): void =>
            form.setValue('chat_ids', xor(chosen, [String(id)]).join(', '), { shouldDirty: true });
        const mark = (
            <Glyph
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                ink={isChosen ? 'good' : 'faint'}
            />
        );
        return (
            <PanelRow
                key={id}
                title={name}
                subtitle={String(id)}
                value={mark}
                effect="acts"
                checked={isChosen}
                onPress={toggle}
            />
        );
    }

    return (
        <PanelSection title={labels.tools} footer={labels.toolsFooter}>
            <ToolRow
                {...props}
                title={labels.verify}
                icon="key-outline"
                perform={async (token) => labels.verified(await telegram.verify(token))}
            />
            <ToolRow {...props} title={labels.findChats} icon="search-outline" perform={findChats} />
            {found.map(chatRow)}
            <ToolRow {...props} title={labels.test} icon="paper-plane-outline" needsChats perform={sendTest} />
        </PanelSection>
    );
}
