const { version } = require('../package.json');

module.exports = { name: 'Seinpan', slug: 'seinpan-preview', version, platforms: ['web'] };
