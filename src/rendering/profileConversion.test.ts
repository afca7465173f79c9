import { createProfileFilter } from './profileConversion';

/** Returns a profile that ends after one tag entry, for the red colorant at `tagOffset`. */
function createProfile(tagCount, tagOffset) {
  const profile = Buffer.alloc(144);
  profile.writeUInt32BE(tagCount, 128);
  profile.write('rXYZ', 132);
  profile.writeUInt32BE(tagOffset, 136);
  return new Uint8Array(profile);
}

test.each([
  ['a truncated header', new Uint8Array(40)],
  ['a tag count beyond its end', createProfile(0xffffffff, 0)],
  ['a tag offset beyond its end', createProfile(1, 5000)],
])('a profile with %s is treated as sRGB', (_description, profile) => {
  expect(createProfileFilter(profile, null)).toBeNull();
});
