import { parseTypedNumber } from './typedNumber';

test.each([
    ['7', 7],
    [' 10 ', 10],
    ['07', 7],
    ['0', 0],
    ['-0', 0],
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['1, 5', 1.5],
    [',5', 0.5],
    ['3.', 3],
    ['½', 0.5],
    ['1½', 1.5],
    ['1 ½', 1.5],
    ['-½', -0.5],
    ['+2', 2],
    ['-2', -2],
    ['− 1', -1],
    ['–1', -1],
    ['\u00a04\t', 4],
])('%j reads as %d', (text, value) => {
    expect(parseTypedNumber(text)).toBe(value);
});

test.each(['', '  ', '-', '.', 'ten', '1 0', '1.2.3', '1,5½', '--1', '2-', '1e3', '0x10', 'Infinity', '7 goals'])(
    '%j is not a number',
    (text) => {
        expect(parseTypedNumber(text)).toBeNull();
    }
);

test('more digits than a number can hold are not a number', () => {
    expect(parseTypedNumber('9'.repeat(400))).toBeNull();
});
