import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { nationalWeatherService } from './nationalWeatherService.ts';

const period = (name, startTime, isDaytime, value) => ({
  name,
  startTime,
  isDaytime,
  temperature: 81,
  temperatureUnit: 'F',
  probabilityOfPrecipitation: { unitCode: 'wmoUnit:percent', value },
  shortForecast: 'Chance Showers And Thunderstorms',
});
const forecast = (updateTime = '2027-05-03T19:41:07+00:00') => ({
  type: 'Feature',
  properties: {
    generatedAt: '2027-05-03T22:10:00+00:00',
    updateTime,
    periods: [
      period('This Afternoon', '2027-05-03T17:00:00-10:00', true, 20),
      period('Tonight', '2027-05-03T18:00:00-10:00', false, 90),
      period('Tuesday', '2027-05-04T06:00:00-10:00', true, null),
      period('Tuesday Night', '2027-05-04T18:00:00-10:00', false, 70),
      period('Wednesday', '2027-05-05T06:00:00-10:00', true, 63),
    ],
  },
});
const problem = (status) => [
  status,
  { title: 'Unexpected Problem', type: 'https://api.weather.gov/problems/UnexpectedProblem', status },
];
const [pointPath, forecastPath] = ['/points/21.3,-157.8583', '/gridpoints/HFO/154,145/forecast'];

let replies;
let weather;
const server = createServer((request, response) => {
  const [status, body] = request.headers['user-agent']?.includes('lawn.example')
    ? (replies[request.url] ?? problem(404))
    : problem(403);
  if (status === 0) return request.socket.destroy();
  response.writeHead(status, {
    'content-type': status === 200 ? 'application/geo+json' : 'application/problem+json',
  });
  response.end(JSON.stringify(body));
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const clock = { now: () => new Date('2027-05-04T03:00:00Z') };
  weather = nationalWeatherService({
    clock,
    contact: 'https://lawn.example',
    url: `http://127.0.0.1:${server.address().port}`,
  });
});
beforeEach(() => {
  replies = {
    [pointPath]: [200, { properties: { gridId: 'HFO', forecast: `https://api.weather.gov${forecastPath}` } }],
    [forecastPath]: [200, forecast()],
  };
});
afterAll(() => void server.close());

const ask = () => weather.rainChances({ lat: 21.300004, lng: -157.858333 });

test('each local day gets the chance of its daylight hours', async () => {
  expect(await ask()).toEqual({ '2027-05-03': 20, '2027-05-04': 0, '2027-05-05': 63 });
});

test.each([
  ['a place that it does not cover', pointPath, problem(404), /404/],
  ['a place with no forecast', pointPath, [200, { properties: { forecast: null } }], /forecast/],
  ['an error', forecastPath, problem(500), /500/],
  ['an outage', forecastPath, problem(503), /503/],
  ['a cut connection', forecastPath, [0], /fetch failed/],
  ['a stale forecast', forecastPath, [200, forecast('2027-04-30T19:41:07+00:00')], /dates from 2027-04-30/],
])('%s gives no forecast', async (_name, path, reply, message) => {
  replies[path] = reply;
  await expect(ask()).rejects.toThrow(message);
});
