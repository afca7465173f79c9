import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createDatabaseFile } from './databaseFile';
import { createTestServices } from './testServices';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format1');

export function readFormat1File(name) {
  return new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, name)));
}

export function readFormat1Json(name) {
  return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8'));
}

/** Returns the services of a phone that release 1.0.0 last ran on. */
export async function createFormat1Services() {
  const services = createTestServices({ billing: createFakeBilling({ purchased: 'lifetime' }) });
  services.database = createDatabaseFile(services.files);
  services.database.writeFile(readFormat1File('evenline.db'));
  for (const directory of ['photos', 'thumbnails', 'draft']) {
    for (const name of readdirSync(path.join(FIXTURE_DIRECTORY, 'documents', directory))) {
      const filePath = `${directory}/${name}`;
      await services.files.writeBytes(filePath, readFormat1File(`documents/${filePath}`));
    }
  }
  for (const [key, value] of Object.entries(readFormat1Json('asyncStorage.json'))) {
    await services.storage.setItem(key, value);
  }
  return services;
}
