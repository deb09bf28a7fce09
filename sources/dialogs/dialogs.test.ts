import { expect, it } from 'vitest';
import { createDialogStack, DISCARD } from './dialogs';

it('makes way by closing questions and setting typed text aside, until it is brought back', async () => {
    const dialogs = createDialogStack();
    const asideOrNot = () => dialogs.layers.getState().map(({ isAside }) => isAside);
    void dialogs.sheet({ title: 'Send SDS', render: () => null });
    dialogs.layers.getState()[0].setGuard(DISCARD);
    const answer = dialogs.confirmDiscard();

    dialogs.makeWay();
    expect(await answer).toBe(false);
    expect(asideOrNot()).toEqual([true]);

    dialogs.bringBack();
    expect(asideOrNot()).toEqual([false]);
});
