import { expect, it } from 'vitest';
import { openWatch } from '../../../test/support/openWatch';
import { searchHistory } from './searchHistory';

it('finds past emergencies by ISSI, name, date and outcome, however they are typed', async () => {
    const app = await openWatch('token');
    await app.connection().names.rename('radios', 2620002, 'Gerätewagen');
    await app.raise(2620001, 1000);
    await app.raise(2620002);
    await app.end(2620001, 'timeout');
    await app.end(2620002, 'radio');
    app.incidents().dismiss(...app.attention().map(({ id }) => id));

    const find = (query) => searchHistory(app.connection(), app.history(), query).map(({ issi }) => issi);
    expect(find(' 262 0001 ')).toEqual([2620001]);
    expect(find('GERATE')).toEqual([2620002]);
    expect(find('timed out')).toEqual([2620001]);
    expect(find('mar 2027')).toEqual([2620002, 2620001]);
    expect(find('.*')).toEqual([]);
});
