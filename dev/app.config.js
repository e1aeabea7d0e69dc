const { expo } = require('../app.json');

function relocateAssetPath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\/assets\//, '../assets/') : value;
}

// Config plugins apply only to native builds, which are made from the repository root.
module.exports = { ...JSON.parse(JSON.stringify(expo), relocateAssetPath), plugins: [] };
