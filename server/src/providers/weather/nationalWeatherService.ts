import type { RainChances } from '@lawn/domain/services/serviceWindow';
import { z } from 'zod';
import type { Clock } from '../../types/deps.ts';
import type { Weather } from '../../types/dispatch.ts';

const timeoutMs = 8000;
/** The service sometimes answers 200 with a forecast that is days old. */
const staleAfterMs = 24 * 3_600_000;

const pointSchema = z.object({ properties: z.object({ forecast: z.url() }) });

const forecastSchema = z.object({
  properties: z.object({
    updateTime: z.iso.datetime({ offset: true }),
    periods: z.array(
      z.object({
        /** In the place's own offset, so it begins with the local day. */
        startTime: z.iso.datetime({ offset: true }),
        isDaytime: z.boolean(),
        probabilityOfPrecipitation: z.object({ value: z.number().min(0).max(100).nullable() }),
      }),
    ),
  }),
});

type Options = {
  clock: Clock;
  /** The installation's web address. The service asks callers to say who they are. */
  contact: string;
  url?: string;
};

export function nationalWeatherService({
  clock,
  contact,
  url = 'https://api.weather.gov',
}: Options): Weather {
  async function get(path: string): Promise<unknown> {
    const reply = await fetch(new URL(path, url), {
      headers: { accept: 'application/geo+json', 'user-agent': `On Demand Lawn Care (${contact})` },
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!reply.ok) throw new Error(`The weather service answered ${reply.status}`);
    return reply.json();
  }

  return {
    async rainChances({ lat, lng }) {
      // More than four decimals, or a trailing zero, costs a redirect.
      const point = pointSchema.parse(
        await get(`/points/${Number(lat.toFixed(4))},${Number(lng.toFixed(4))}`),
      );
      const { properties } = forecastSchema.parse(await get(new URL(point.properties.forecast).pathname));
      if (clock.now().getTime() - Date.parse(properties.updateTime) > staleAfterMs) {
        throw new Error(`The weather service's forecast dates from ${properties.updateTime}`);
      }
      const chances: RainChances = {};
      for (const { isDaytime, startTime, probabilityOfPrecipitation } of properties.periods) {
        // Null stands for a chance too small to mention.
        if (isDaytime) chances[startTime.slice(0, 10)] = Math.round(probabilityOfPrecipitation.value ?? 0);
      }
      return chances;
    },
  };
}
