// Tailwind looks for its configuration in the working directory.
module.exports = require('../tailwind.config');
