module.exports = { __esModule: true, default: 'Svg' };
