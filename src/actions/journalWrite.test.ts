import { createTestServices } from '../../tests/support/testServices';
import { createAppContext } from './context';
import { runJournalWrite } from './journalWrite';

test('a write keeps its own error when the free space cannot be read either', async () => {
  const services = createTestServices();
  services.files.getAvailableBytes = () => Promise.reject(new Error('Query failed'));

  const writing = runJournalWrite(createAppContext(services), () =>
    Promise.reject(new Error('Write failed')),
  );

  await expect(writing).rejects.toThrow('Write failed');
});
