// Only the phone's native edge is faked. Each file here stands in for one area's native modules.
require('./device');
require('./file-system');
require('./map');
require('./location');
require('./alerts');
require('./share');
