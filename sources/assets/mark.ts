/** The brand mark, a tetrode's circuit symbol: anode, two grids and cathode in their envelope. Every icon is drawn from it. */
export const MARK = {
    size: 96,
    cornerRadius: 22,
    strokeWidth: 4,
    outline: [
        'M48 18a30 30 0 1 0 0 60a30 30 0 1 0 0-60',
        'M48 18V33M38 33H58',
        'M38 66a3 3 0 0 1 3-3H55a3 3 0 0 1 3 3M48 63V78',
    ].join(''),
    grids: 'M30 43h7m7.5 0h7m7.5 0h7M30 53h7m7.5 0h7m7.5 0h7',
};
