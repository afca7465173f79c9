// Node reads its default locale from the system at start-up, and ignores LC_ALL on Windows.
const TEST_LOCALE = 'en-US';

const { DateTimeFormat } = Intl;
Intl.DateTimeFormat = class extends DateTimeFormat {
  constructor(locales = TEST_LOCALE, options = undefined) {
    super(locales, options);
  }
};

const { toLocaleString } = Number.prototype;
Object.assign(Number.prototype, {
  toLocaleString(locales = TEST_LOCALE, options = undefined) {
    return toLocaleString.call(this, locales, options);
  },
});
