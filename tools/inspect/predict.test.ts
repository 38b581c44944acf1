import { answerTo } from './predict';

const request = { distance: 'M', weeklyKm: 55, results: [{ km: 21.0975, timeSec: 6480 }] };

it('answers with a time inside its range', () => {
  const { timeSec, lowSec, highSec } = answerTo(JSON.stringify(request));
  expect(Math.round(timeSec / 60)).toBe(238);
  expect(lowSec < timeSec && timeSec < highSec).toBe(true);
});

it.each([
  [{ results: [] }, /at least one result/],
  [{ results: [{ km: 10, timeSec: 50 }] }, /faster than a record/],
  [{ weeklyKm: -1 }, /weeklyKm/],
])('names what is wrong with %j', (change, message) => {
  expect(answerTo(JSON.stringify({ ...request, ...change })).error).toMatch(message);
});
