import {parseRollList} from './rolls';

it.each([
  '98.5 102.3 100 97.8 101.6',
  '98.5+102.3+100+97.8+101.6',
  '98.5，102.3，100，97.8，101.6',
  '98.5, 102.3, 100, 97.8, 101.6',
  '９８．５　102。3\n100 97.8 101.6 ',
])('reads five rolls from %j', text => {
  expect(parseRollList(text)).toEqual({
    quantities: [98_500, 102_300, 100_000, 97_800, 101_600],
    invalidEntry: null,
  });
});

it.each(['25*4', '25 × 4', '25x4'])('reads %s as four rolls of 25', text => {
  expect(parseRollList(text).quantities).toEqual(Array(4).fill(25_000));
});

it.each(['0', '-5', 'abc', '24,50', '25*0', '1*501', '1.2345'])(
  'names %s as the invalid entry',
  entry => {
    expect(parseRollList(`10 ${entry}`).invalidEntry).toBe(entry);
  },
);
