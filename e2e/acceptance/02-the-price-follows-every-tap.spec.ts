import { service, total } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('the total is $40.00 with mowing and edging, and $30.00 once edging is untapped', async ({
  page,
  api,
  signIn,
  context,
}) => {
  await signIn(await api.aHomeowner());
  await service(page, 'Mowing').click();
  await expect(total(page)).toHaveText('$30.00');

  // The rest is worked out on the device.
  await context.setOffline(true);
  await service(page, 'Edging').click();
  await expect(total(page)).toHaveText('$40.00');
  await service(page, 'Edging').click();
  await expect(total(page)).toHaveText('$30.00');
});
