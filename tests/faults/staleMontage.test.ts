import { launchProcess } from '../support/appProcess';
import { createJournalServices } from '../support/scenarios';

test('launch deletes a montage that an interrupted delete left behind', async () => {
  const services = await createJournalServices();
  await services.cache.writeBytes('montage/2026-03_a_b.jpg', new Uint8Array(1));

  await launchProcess(services);

  expect(await services.cache.listFiles('montage')).toEqual([]);
});
