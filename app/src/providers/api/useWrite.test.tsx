import { timeoutManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { api } from '../../../test/api';
import { renderPart } from '../../../test/renderApp';
import { Form } from '../../components/ui/form/Form';
import { FormMoney } from '../../components/ui/form/FormMoney';
import { FormText } from '../../components/ui/form/FormText';
import { SubmitButton } from '../../components/ui/form/SubmitButton';
import { Text } from '../../components/ui/Text';
import { userStorage } from '../../services/cache';
import { useToday } from '../clock/useToday';
import { useApiQuery } from './useApiQuery';
import { useWrite } from './useWrite';

const send = async (user) => user.press(await screen.findByRole('button', { name: 'Send', disabled: false }));

afterEach(() => jest.restoreAllMocks());

function TicketForm() {
  const open = useWrite('POST /tickets', {});
  return (
    <Form
      schema={z.looseObject({})}
      initialValues={{ subject: 'Gate', category: 'other', message: 'It sticks' }}
      onSubmit={(ticket) => open.mutateAsync(ticket)}
    >
      <FormText name="subject" label="Subject" />
      <SubmitButton label="Send" />
      {open.isSuccess && <Text>Sent</Text>}
    </Form>
  );
}

test('a write whose reply was lost is done once when sent again, and anew after that', async () => {
  const pat = await api.signUp();
  const ticketCount = async () => (await api.get(pat, '/tickets')).items.length;
  const user = await renderPart(<TicketForm />, { as: pat });
  const realFetch = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...request) => {
    await realFetch(...request);
    throw new TypeError('Network request failed');
  });

  await send(user);
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  await send(user);
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await ticketCount()).toBe(1);

  await send(user);
  await waitFor(async () => expect(await ticketCount()).toBe(2));
});

test('a write refreshes the list and the count that it changes, and nothing else', async () => {
  function Support() {
    const tickets = useApiQuery('GET /tickets').data;
    const isLoaded = [useApiQuery('GET /tickets/count').data, useApiQuery('GET /yards').data, tickets].every(
      Boolean,
    );
    return (
      isLoaded && (
        <>
          <Text>{tickets.items.length} open</Text>
          <TicketForm />
        </>
      )
    );
  }
  const user = await renderPart(<Support />, { as: await api.signUp() });
  await screen.findByText('0 open');
  const fetches = jest.spyOn(globalThis, 'fetch');
  await send(user);
  expect(await screen.findByText('1 open')).toBeOnTheScreen();
  const calls = fetches.mock.calls.map(([url, { method }]) => `${method} ${url.split('/api')[1]}`);
  expect(calls.sort()).toEqual(['GET /tickets', 'GET /tickets/count', 'POST /tickets']);
});

test("the server's complaint about a field shows once, and goes when the field is changed", async () => {
  const user = await renderPart(<TicketForm />, { as: await api.signUp() });
  await user.paste(await screen.findByLabelText('Subject'), 'x'.repeat(81));
  await send(user);
  expect(await screen.findByText('Use at most 80 characters')).toBeOnTheScreen();

  await user.paste(screen.getByLabelText('Subject'), 'Shorter');
  expect(screen.queryByText('Use at most 80 characters')).toBeNull();
});

test.each(['write', 'form'])(
  "a platform's own error in a %s is shown in words fit to read",
  async (place) => {
    const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
    const fail = () => Promise.reject(new Error('ENOSPC'));
    function Failing() {
      const write = useWrite('POST /demo/clock', {
        request: () => ({ body: { advanceHours: 0 } }),
        onSuccess: fail,
        quiet: true,
      });
      return (
        <Form schema={z.object({})} onSubmit={place === 'form' ? fail : () => write.mutate()}>
          <SubmitButton label="Send" />
          <Text>{write.error?.message}</Text>
        </Form>
      );
    }
    await send(await renderPart(<Failing />, { role: 'homeowner' }));
    expect(await screen.findByText("That didn't work on this device. Please try again.")).toBeOnTheScreen();
    expect(reported).toHaveBeenCalledWith(new Error('ENOSPC'));
  },
);

test('money is read as people type it, and a third decimal is refused with the reason', async () => {
  const onSubmit = jest.fn();
  const user = await renderPart(
    <Form schema={z.object({ cents: z.int() })} onSubmit={({ cents }) => onSubmit(cents)}>
      <FormMoney name="cents" label="Amount" />
      <SubmitButton label="Send" />
    </Form>,
  );
  for (const typed of ['$12.5', '12,50', '12.505']) {
    await user.paste(await screen.findByLabelText('Amount'), typed);
    await send(user);
  }
  expect(await screen.findByText('An amount has at most two decimals')).toBeOnTheScreen();
  expect(onSubmit.mock.calls).toEqual([[1250], [1250]]);
});

test('today follows the server when the phone is a year behind', async () => {
  function Today() {
    useApiQuery('GET /prices');
    return <Text>{useToday('UTC')}</Text>;
  }
  const { now } = await api.get(null, '/demo/clock');
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() - 365 * 86_400_000);
  await renderPart(<Today />, { role: 'homeowner' });
  expect(await screen.findByText(now.slice(0, 10))).toBeOnTheScreen();
});

test('a clock set back a year leaves no reply fresh, stops no storing and overflows no timer', async () => {
  const owner = await api.aHomeowner();
  function Yards() {
    return <Text>{useApiQuery('GET /yards', { staleMs: 60_000 }).isStale ? 'Stale' : 'Fresh'}</Text>;
  }
  const stored = () => userStorage(owner.user.id).getText('queries');
  await renderPart(<Yards />, { as: owner });
  await screen.findByText('Fresh');
  await waitFor(async () => expect(await stored()).toContain(owner.yard.line1));

  const yearAgoMs = Date.now() - 365 * 86_400_000;
  jest.spyOn(Date, 'now').mockReturnValue(yearAgoMs);
  const timers = jest.spyOn(timeoutManager, 'setTimeout');
  await screen.rerender(<Yards key="again" />);
  await waitFor(async () => expect(await stored()).toContain(`"dataUpdatedAt":${yearAgoMs}`));
  expect(timers.mock.calls.filter(([, delayMs]) => delayMs >= 2 ** 31)).toEqual([]);
});
